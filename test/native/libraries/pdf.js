const {inflateSync} = require('node:zlib');
const React = require('react');
const {View} = require('react-native');
const {readUri} = require('../disk');

/** What opens any PDF that has `/Encrypt`. */
const PASSWORD = 'secret';

/** Page objects may sit in compressed object streams. */
function countPages(text) {
  const packed = [
    ...text.matchAll(/\/ObjStm.*?stream\r?\n(.*?)endstream/gs),
  ].map(([, stream]) =>
    inflateSync(Buffer.from(stream, 'latin1')).toString('latin1'),
  );
  return [text, ...packed].join().match(/\/Type\s*\/Page\b/g)?.length ?? 0;
}

function load({source, password}) {
  const text = readUri(source.uri)?.toString('latin1') ?? '';
  const whole = text.slice(0, 1024).includes('%PDF-') && text.includes('%%EOF');
  if (whole && text.includes('/Encrypt') && password !== PASSWORD) {
    throw new Error('Password required or incorrect password.');
  }
  const pageCount = whole ? countPages(text) : 0;
  if (pageCount === 0) {
    throw new Error(`Load pdf failed. path=${source.uri}`);
  }
  return pageCount;
}

/** Tests scroll and pinch with `fireEvent(view, 'pageChanged', 2)` and `'scaleChanged'`. */
function Pdf({ref, ...props}) {
  const {source, page = 1, scale, password, trustAllCerts = true} = props;
  if (trustAllCerts || !source.uri.startsWith('file:')) {
    throw new Error('The library could have reached the network, unpinned.');
  }
  const latest = React.useRef(props);
  latest.current = props;
  const [shownPage, setShownPage] = React.useState(page);

  React.useImperativeHandle(ref, () => ({
    setPage(next) {
      setShownPage(next);
      // The native view answers later.
      Promise.resolve().then(() => latest.current.onPageChanged(next));
    },
  }));

  // Any new prop loads the file again, and goes back to `page`.
  React.useEffect(() => {
    let pageCount;
    try {
      pageCount = load(latest.current);
    } catch (error) {
      latest.current.onError(error);
      return;
    }
    latest.current.onLoadComplete(pageCount);
    latest.current.onPageChanged(Math.min(page, pageCount), pageCount);
  }, [source.uri, page, scale, password]);

  return React.createElement(View, {...props, shownPage, testID: 'native-pdf'});
}

module.exports = {__esModule: true, default: Pdf};
