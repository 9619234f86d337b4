const {temporaryFile} = require('../disk');
const {TEMPORARY, attach, state} = require('../state');

const launch = attach().call(() => {
  const photo = state.nextPhoto;
  state.nextPhoto = undefined;
  if (!photo) {
    return {didCancel: true};
  }
  if (photo.errorCode) {
    return {errorCode: photo.errorCode};
  }
  const uri = temporaryFile(TEMPORARY, 'photo.jpg', photo.bytes);
  return {assets: [{uri, fileName: photo.name, type: 'image/jpg'}]};
});

module.exports = {launchCamera: launch, launchImageLibrary: launch};
