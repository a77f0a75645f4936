module.exports = {
  '*.{js,jsx,mjs}': 'eslint --fix --max-warnings 0 --no-warn-ignored',
  '*.{css,json,md}': 'prettier --write',
  '*.py': ['server/.venv/bin/ruff check --fix', 'server/.venv/bin/ruff format']
};
