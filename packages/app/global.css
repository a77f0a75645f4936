@tailwind base;
@tailwind components;
@tailwind utilities;

/* In a browser, a modal first focuses its backdrop, which is not a control. */
[aria-modal] [tabindex]:not([role]) {
  outline: none;
}
