/** Node has blobs, and no FileReader. As on a phone, the encoding is done outside JavaScript. */
module.exports = class PhoneFileReader {
  async readAsDataURL(blob) {
    const base64 = Buffer.from(await blob.arrayBuffer()).toString('base64');
    this.result = `data:application/octet-stream;base64,${base64}`;
    this.onload();
  }
};
