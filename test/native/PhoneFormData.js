const {readUri} = require('./disk');

/** Takes React Native's `{uri, name, type}` parts, and lets Node's fetch send their bytes. */
module.exports = class PhoneFormData extends FormData {
  append(part, value, ...rest) {
    if (value?.uri === undefined) {
      return super.append(part, value, ...rest);
    }
    const bytes = readUri(value.uri);
    if (!bytes || !value.name || !value.type) {
      throw new Error(`A phone could not upload ${JSON.stringify(value)}.`);
    }
    // As React Native's FormData.js does.
    const name = encodeURIComponent(value.name.replace(/\//g, '_'));
    super.append(part, new Blob([bytes], {type: value.type}), name);
  }
};
