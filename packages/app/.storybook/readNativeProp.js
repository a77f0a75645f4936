/**
 * Returns the prop `name` of the components that rendered the DOM `element`. react-native-web
 * drops props that only a phone uses, so they are found only in React's tree.
 */
export const readNativeProp = (element, name) => {
  const key = Object.keys(element).find(key => key.startsWith('__reactFiber$'));
  let fiber = element[key]?.return;
  while (fiber && typeof fiber.type !== 'string') {
    const value = fiber.memoizedProps?.[name];
    if (value !== undefined) return value;
    fiber = fiber.return;
  }
};
