export const photosApi = (client, { functionsUrl }) => ({
  /** `size` is 'thumb' or 'full'. */
  urlOf: (photoUrl, size) => `${functionsUrl}/${photoUrl}/${size}`,
});
