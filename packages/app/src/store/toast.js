import { create } from 'zustand';

export const useToast = create(() => ({ toast: null }));

export const showToast = message =>
  useToast.setState({ toast: { message, isError: false } });

/** @param {import('../api/ApiError').ApiError} error */
export const showErrorToast = error =>
  useToast.setState({ toast: { message: error.message, isError: true } });

export const hideToast = () => useToast.setState({ toast: null });
