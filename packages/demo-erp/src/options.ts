import {readdirSync, readFileSync, statSync} from 'node:fs';
import {basename, extname, join, resolve} from 'node:path';
import {Command, InvalidArgumentError} from 'commander';
import {type Feature, FEATURES} from '@companion/contract';
import type {Defaults} from './api/erp';
import {MAX_HISTORY, MAX_LATENCY} from './office/commands';

const wholeNumberUpTo = (max: number) => (text: string) => {
  if (!/^\d+$/.test(text) || Number(text) > max) {
    throw new InvalidArgumentError(`Give a whole number from 0 to ${max}.`);
  }
  return Number(text);
};

function documentsIn(given: string): Defaults['documents'] {
  const folder = resolve(given);
  if (!statSync(folder, {throwIfNoEntry: false})?.isDirectory()) {
    throw new InvalidArgumentError(`${folder} is not a folder.`);
  }
  const files = readdirSync(folder)
    .map(name => join(folder, name))
    .filter(file => /\.pdf$/i.test(file) && statSync(file).isFile());
  if (files.length === 0) {
    throw new InvalidArgumentError(`${folder} holds no PDF.`);
  }
  return files.map(file => ({
    docType: 'Document',
    docNumber: basename(file),
    category: null,
    supplierName: null,
    files: [],
    subject: null,
    amount: null,
    currency: null,
    fields: [{label: 'Title', value: basename(file, extname(file))}],
    pdf: readFileSync(file, 'base64'),
  }));
}

function featuresIn(text: string) {
  const names = text.split(',').map(name => name.trim().toLowerCase());
  const features = FEATURES.filter(name => names.includes(name.toLowerCase()));
  if (text !== 'default' && features.length < new Set(names).size) {
    throw new InvalidArgumentError(
      `Give "default", or some of ${FEATURES.join(', ')}.`,
    );
  }
  return features;
}

/** Reads the command line, or ends the process with one line on what is wrong. */
export function readOptions() {
  const {pdfs, features, ...options} = new Command('companion-demo')
    .description('Start the demo ERP and the browser preview of the app.')
    .option(
      '--port <number>',
      'the port, or 0 for any',
      wholeNumberUpTo(65_535),
      4380,
    )
    .option(
      '--latency <ms>',
      'the round trip to the ERP',
      wholeNumberUpTo(MAX_LATENCY),
      0,
    )
    .option(
      '--history <count>',
      'past decisions and requests',
      wholeNumberUpTo(MAX_HISTORY),
      40,
    )
    .option(
      '--pdfs <folder>',
      'route each PDF in it to the Approver',
      documentsIn,
    )
    .option(
      '--features <names>',
      'offer only these, or "default" for what an ERP that names none offers',
      featuresIn,
    )
    .option('--blank-files', 'serve blank PDFs and receipts, which is quicker')
    .showSuggestionAfterError(false)
    .parse()
    .opts<{
      port: number;
      latency: number;
      history: number;
      blankFiles?: boolean;
      features?: Feature[];
      pdfs?: Defaults['documents'];
    }>();
  return {
    ...options,
    documents: pdfs,
    features: features?.length === 0 ? null : features,
  };
}
