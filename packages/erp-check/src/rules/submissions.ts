import {randomUUID} from 'node:crypto';
import {type FiledRequest, REASONS, routes} from '@companion/contract';
import type {Erp, Rules} from '../erp';
import {bodyOf, demandStatus, problemOf} from '../replies';
import {demand, skip} from '../verdict';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==',
  'base64',
);

function skipUnlessMayCreate({target}: Erp) {
  if (!target.testRecords?.mayCreate) {
    skip('it creates records: allow that with --create-test-records');
  }
}

async function testClaim(erp: Erp, total = '1', receiptUri?: string) {
  skipUnlessMayCreate(erp);
  const {categories, currencies} = await erp.ask(routes.getExpenseOptions);
  const title = 'Contract check';
  const line = {
    date: new Date().toISOString().slice(0, 10),
    category: categories[0],
    amount: '1',
    description: title,
    receiptUri,
  };
  const payload = {title, currency: currencies[0], lines: [line], total};
  return {body: {localId: randomUUID(), kind: 'expense', payload}};
}

function pictureUpload(name: string) {
  const body = new FormData();
  const picture = new Blob([ONE_PIXEL_PNG], {type: 'image/png'});
  // As React Native sends it.
  body.set(routes.uploadFile.filePart, picture, encodeURIComponent(name));
  return {params: {id: randomUUID()}, body};
}

/** Whatever a rule finds, it leaves no claim waiting for a real approver. */
const tidyAway = (erp: Erp, {id}: FiledRequest) =>
  erp.call(routes.withdrawRequest, {params: {id}});

export const submissionRules: Rules = {
  async 'submit-repeat'(erp) {
    const claim = await testClaim(erp);
    const first = await erp.ask(routes.submitRequest, claim);
    try {
      demand(
        first.localId === claim.body.localId,
        'the request lacks the localId that it was filed with',
      );
      const again = await erp.ask(routes.submitRequest, claim);
      if (again.id !== first.id) {
        await tidyAway(erp, again);
        throw new Error(`one localId filed both ${first.id} and ${again.id}`);
      }
    } finally {
      await tidyAway(erp, first);
    }
    return 'repeating a localId returns the first request';
  },

  async 'submit-refusal'(erp) {
    const {submitRequest} = routes;
    const reply = await erp.call(submitRequest, await testClaim(erp, '2'));
    if (reply.status < 300) {
      await tidyAway(erp, bodyOf(reply, submitRequest.reply));
    }
    demand(problemOf(reply, 422).detail, 'the 422 has no detail to show');
    return 'a claim with a wrong total answers 422, with a detail to show';
  },

  async 'withdraw-repeat'(erp) {
    const {id} = await erp.ask(routes.submitRequest, await testClaim(erp));
    const first = await erp.ask(routes.withdrawRequest, {params: {id}});
    demand(
      first.status === 'withdrawn' && first.withdrawnAt,
      `${id} did not come back withdrawn, with withdrawnAt`,
    );
    const again = await erp.ask(routes.withdrawRequest, {params: {id}});
    demand(
      again.withdrawnAt === first.withdrawnAt,
      'withdrawing again changed withdrawnAt',
    );
    return 'withdrawing twice succeeds twice, at one time';
  },

  async 'withdraw-conflict'(erp) {
    const id =
      erp.target.testRecords?.decidedRequestId ??
      skip('it could change a request: name one with --test-decided-request');
    const {status} = await erp.ask(routes.getRequest, {params: {id}});
    if (status !== 'approved' && status !== 'rejected') {
      skip(`${id} is ${status}, not decided`);
    }
    const reply = await erp.call(routes.withdrawRequest, {params: {id}});
    const {request} = problemOf(reply, 409, REASONS.alreadyDecided);
    demand(request?.status === status, 'the 409 lacks the current request');
    return 'withdrawing a decided request answers 409, with the request';
  },

  async 'upload-repeat'(erp) {
    skipUnlessMayCreate(erp);
    const upload = pictureUpload('contract-check.png');
    const first = await erp.ask(routes.uploadFile, upload);
    const again = await erp.ask(routes.uploadFile, upload);
    demand(again.uri === first.uri, 'one file id gave two different uris');
    return 'repeating an upload returns the same uri';
  },

  async 'upload-name'(erp) {
    erp.skipUnlessOffered('decodedFileNames');
    skipUnlessMayCreate(erp);
    const name = 'Reçu 100%.png';
    const {uri} = await erp.ask(routes.uploadFile, pictureUpload(name));
    const claim = await erp.ask(
      routes.submitRequest,
      await testClaim(erp, '1', uri),
    );
    await tidyAway(erp, claim);
    const [file = skip('a request lists no attachments')] =
      claim.attachments ?? [];
    demand(file.name === name, `"${name}" is listed as "${file.name}"`);
    return 'a percent-encoded file name is decoded';
  },

  async devices(erp) {
    erp.skipUnlessOffered('alerts');
    skipUnlessMayCreate(erp);
    const token = `contract-check-${randomUUID()}`;
    const body = {token, platform: 'android', kinds: []};
    try {
      demandStatus(await erp.call(routes.registerDevice, {body}), 204);
      demandStatus(await erp.call(routes.registerDevice, {body}), 204);
    } finally {
      demandStatus(await erp.call(routes.removeDevice, {params: {token}}), 204);
    }
    return 'a device can be registered twice, and removed';
  },
};
