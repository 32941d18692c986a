import { createPrivateKey, generateKeyPairSync, sign, X509Certificate } from 'node:crypto';
import jsrsasign from 'jsrsasign';

/** The extensions by which Apple's library recognizes its intermediate and leaf certificates. */
const INTERMEDIATE_MARKER = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const LEAF_MARKER = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };
const AUTHORITY_EXTENSION = { extname: 'basicConstraints', cA: true };

interface Identity {
  name: string;
  publicKey: string;
  privateKey: string;
}

export interface AppStoreSigner {
  rootCertificate: Buffer;
  signPayload: (payload: object) => string;
}

export function createIdentity(name: string): Identity {
  const keys = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  return { name, ...keys };
}

/** Signs payloads in the App Store's JWS format, under a new certificate authority. */
export function createAppStoreSigner(): AppStoreSigner {
  const root = createIdentity('Test Root');
  const intermediate = createIdentity('Test Intermediate');
  const leaf = createIdentity('Test Leaf');
  const rootCertificate = issueCertificate(root, root, [AUTHORITY_EXTENSION]);
  const chain = [
    issueCertificate(leaf, intermediate, [LEAF_MARKER]),
    issueCertificate(intermediate, root, [AUTHORITY_EXTENSION, INTERMEDIATE_MARKER]),
    rootCertificate,
  ];
  const header = { alg: 'ES256', x5c: chain.map((certificate) => certificate.toString('base64')) };

  function signPayload(payload: object): string {
    const content = [header, payload].map((part) => Buffer.from(JSON.stringify(part)).toString('base64url')).join('.');
    const signature = sign('sha256', Buffer.from(content), {
      key: createPrivateKey(leaf.privateKey),
      dsaEncoding: 'ieee-p1363',
    });
    return `${content}.${signature.toString('base64url')}`;
  }

  return { rootCertificate, signPayload };
}

function issueCertificate(subject: Identity, issuer: Identity, extensions: { extname: string }[]): Buffer {
  const certificate = new jsrsasign.KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer.name}` },
    subject: { str: `/CN=${subject.name}` },
    notbefore: '20200101000000Z',
    notafter: '20991231000000Z',
    sbjpubkey: subject.publicKey,
    ext: extensions,
    sigalg: 'SHA256withECDSA',
    cakey: issuer.privateKey,
  });
  return new X509Certificate(certificate.getPEM()).raw;
}
