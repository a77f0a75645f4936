import { useActionMenu } from './ActionMenu';

/** Returns `confirm({title, message, confirmLabel})`, which resolves to true or false. */
export const useConfirm = () => {
  const showMenu = useActionMenu();
  return async ({ title, message, confirmLabel, isDestructive = true }) =>
    (await showMenu({
      title,
      message,
      options: [{ label: confirmLabel, isDestructive }]
    })) !== null;
};
