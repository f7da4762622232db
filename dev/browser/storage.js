/** Lasts as long as the tab's sign-in. */
export const signInStorage = {
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};

/** Each tab keeps its own values, as separate phones do. A new tab starts from the last ones saved. */
export const storage = {
  getItem: async (key) => sessionStorage.getItem(key) ?? localStorage.getItem(key),
  async setItem(key, value) {
    sessionStorage.setItem(key, value);
    localStorage.setItem(key, value);
  },
};
