export const applyTheme = ({ scheme, colors }) => {
  const { classList, style } = document.documentElement;
  classList.toggle('dark', scheme === 'dark');
  style.colorScheme = scheme;
  style.backgroundColor = colors.background;
};
