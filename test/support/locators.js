export const getCheckbox = (scope, name) => scope.getByRole('checkbox', { name });

export const getHeading = (scope, name) => scope.getByRole('heading', { name, exact: true });

export const getRadio = (scope, name, options) => scope.getByRole('radio', { name, ...options });

export const getTab = (page, name) => page.getByRole('tab', { name });

export const getToast = (page) => page.getByRole('status');
