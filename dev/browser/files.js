/**
 * A download takes the role of the share sheet.
 * @type {import('services/files').FileService}
 */
export const browserFiles = {
  async shareJson(fileName, json) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
    link.download = fileName;
    link.click();
  },

  async deleteAll() {},
};
