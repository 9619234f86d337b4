import {existsSync} from 'node:fs';
import {readFile, writeFile} from 'node:fs/promises';
import {delimiter, join} from 'node:path';
import {cachedFolder} from './cache';
import {isDebian12, libraryPath, unpackPackages} from './debian';
import {type Command, run} from './processes';
import {reportProgress} from './progress';

const PYTHON = '/usr/bin/python3';
const PYTHON_PACKAGES = 'usr/lib/python3/dist-packages';

const PYTHON_LIBRARIES =
  `asn1crypto babel cbor2 chardet cryptography dateutil docutils
  freezegun geoip2 gevent greenlet idna jinja2 libsass lxml magic markupsafe num2words ofxparse
  openpyxl openssl passlib pil polib psutil psycopg2 pypdf2 qrcode reportlab requests rjsmin serial
  stdnum tz urllib3 usb vobject werkzeug xlrd xlsxwriter xlwt zeep`
    .split(/\s+/)
    .map(name => `python3-${name}`);

const POSTGRES = {
  names: ['postgresql-15', 'postgresql-client-15'],
  dependencies: ['postgresql-15'],
};
const ODOO_DEPENDENCIES = {
  // Odoo's web assets link to these by relative paths.
  names: [
    'libjs-jquery',
    'libjs-jquery-form',
    'libjs-underscore',
    'fonts-font-awesome',
  ],
  dependencies: PYTHON_LIBRARIES,
};
// Debian has Odoo 19 in sid only. It is plain Python, and runs on Debian 12's libraries.
const ODOO = {
  suite: 'sid',
  names: ['odoo-19'],
  exclude: ['*.po', `./${PYTHON_PACKAGES}/addons`],
};
// Debian's build loses headers, footers and text.
const PDF_RENDERER = 'wkhtmltopdf=0.12.4';

const isOnPath = (program: string) =>
  (process.env.PATH ?? '')
    .split(delimiter)
    .some(folder => existsSync(join(folder, program)));

function requireDebian() {
  if (!isDebian12()) {
    throw new Error(
      'Odoo and PostgreSQL are installed for you on Debian 12 only. Elsewhere, start a ' +
        'throw-away Odoo 19 and an empty PostgreSQL database, and give their addresses with ' +
        '--odoo-url and --database-url.',
    );
  }
}

/** Without this, every PDF would fetch its fonts from Odoo's own servers. */
async function removeRemoteFonts(prefix: string) {
  const file = join(
    prefix,
    PYTHON_PACKAGES,
    'odoo/addons/web/static/fonts/fonts.scss',
  );
  const styles = await readFile(file, 'utf8');
  await writeFile(
    file,
    styles.replace(/url\('https?:\/\/[^/]+/g, "url('/web/static"),
  );
}

export async function installPostgres() {
  requireDebian();
  const prefix = await cachedFolder(
    'postgres',
    JSON.stringify(POSTGRES),
    folder => {
      reportProgress('Downloading PostgreSQL.');
      return unpackPackages(folder, POSTGRES);
    },
  );
  return {
    bin: join(prefix, 'usr/lib/postgresql/15/bin'),
    env: {PATH: process.env.PATH, LD_LIBRARY_PATH: libraryPath(prefix)},
  };
}

export async function installOdoo() {
  requireDebian();
  const recipe = JSON.stringify([ODOO_DEPENDENCIES, ODOO, PDF_RENDERER]);
  const prefix = await cachedFolder('odoo', recipe, async folder => {
    if (!existsSync(PYTHON) || !isOnPath('micromamba')) {
      throw new Error(
        "Odoo needs Debian's python3 package, and micromamba on the PATH to fetch its PDF renderer.",
      );
    }
    reportProgress("Downloading Odoo's Python libraries.");
    await unpackPackages(folder, ODOO_DEPENDENCIES);
    reportProgress('Downloading Odoo 19.');
    await unpackPackages(folder, ODOO);
    await removeRemoteFonts(folder);
    reportProgress('Downloading the PDF renderer.');
    await run([
      'micromamba',
      'create',
      '--yes',
      `--root-prefix=${join(folder, 'mamba')}`,
      `--prefix=${join(folder, 'renderer')}`,
      '--override-channels',
      '--channel=conda-forge',
      PDF_RENDERER,
    ]);
  });
  const command: Command = [PYTHON, join(prefix, 'usr/bin/odoo')];
  return {
    command,
    env: {
      PATH: [join(prefix, 'renderer/bin'), '/usr/bin', '/bin'].join(delimiter),
      PYTHONPATH: join(prefix, PYTHON_PACKAGES),
      LD_LIBRARY_PATH: libraryPath(prefix),
      LANG: 'C.UTF-8',
    },
  };
}
