export const discard = {
  title: 'Discard what you entered?',
  message: 'It has not been saved.',
  confirm: 'Discard'
};
