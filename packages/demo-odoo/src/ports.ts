import getPort from 'get-port';

export const LOOPBACK = '127.0.0.1';

export const freePort = () => getPort({host: LOOPBACK});

/** The port that a user asked for, or a free one for 0. Otherwise another server there could pass for ours. */
export async function choosePort(wanted: number, option: string) {
  const port = await getPort({host: LOOPBACK, port: wanted});
  if (wanted && port !== wanted) {
    throw new Error(
      `port ${wanted} is in use, or not open to you. Choose another with ${option}.`,
    );
  }
  return port;
}
