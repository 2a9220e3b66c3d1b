import type { BarcodeFormat } from '@travel-booking/contract';
import AdmZip from 'adm-zip';
import { toBuffer } from 'bwip-js';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';

const ENCODERS: Record<BarcodeFormat, string> = {
  PDF417: 'pdf417',
  Aztec: 'azteccode',
  QR: 'qrcode',
  'Data Matrix': 'datamatrix',
};

/** A code as an airline's system would draw it. `options` are bwip-js's. */
export function drawCode(
  format: BarcodeFormat,
  payload: Buffer | string,
  options: object = {},
) {
  return toBuffer({
    bcid: ENCODERS[format],
    text: Buffer.from(payload).toString('latin1'),
    binarytext: true,
    scale: 3,
    padding: 12,
    backgroundcolor: 'FFFFFF',
    ...options,
  });
}

export interface PassLeg {
  from: string;
  to: string;
  /** `NH 17` */
  flight: string;
  dayOfYear: number;
  seat?: string;
}

/** An IATA boarding pass with only the mandatory fields. */
export function boardingPassText(name: string, ...legs: PassLeg[]) {
  const legTexts = legs.map(({ from, to, flight, dayOfYear, seat = '23A' }) => {
    const [carrier, number] = flight.split(' ');
    const day = String(dayOfYear).padStart(3, '0');
    return `QK7M2P ${from}${to}${carrier.padEnd(3)}${number.padStart(4, '0')} ${day}Y${seat.padStart(4, '0')}0012 100`;
  });
  return `M${legs.length}${name.slice(0, 20).padEnd(20)}E${legTexts.join('')}`;
}

/** The leg of a pass that fits an itinerary's flight. */
export function passLegOf(flight: {
  airportIata: string | null;
  arrivalIata: string | null;
  serviceNumber: string | null;
  start: string;
  startZone: string;
}): PassLeg {
  const date = new Date(flight.start).toLocaleDateString('sv', {
    timeZone: flight.startZone,
  });
  return {
    from: flight.airportIata!,
    to: flight.arrivalIata!,
    flight: flight.serviceNumber!,
    dayOfYear:
      (Date.parse(date) - Date.parse(`${date.slice(0, 4)}-01-01`)) /
        86_400_000 +
      1,
  };
}

/** An A4 page for each list of pictures. */
export async function pdfOf(pages: Buffer[][]) {
  const pdf = await PDFDocument.create();
  for (const pictures of pages) {
    const page = pdf.addPage([595, 842]);
    page.drawText('BOARDING PASS', { x: 60, y: 780, size: 18 });
    for (const [index, png] of pictures.entries()) {
      const picture = await pdf.embedPng(png);
      page.drawImage(picture, {
        x: 60,
        y: 560 - index * 260,
        ...picture.scaleToFit(200, 130),
      });
    }
  }
  return Buffer.from(await pdf.save());
}

/** A phone's screenshot with the pictures one below another. */
export function screenshotOf(pictures: Buffer[], background = 'white') {
  return sharp({
    create: { width: 1170, height: 2532, channels: 3, background },
  })
    .composite(
      pictures.map((input, index) => ({
        input,
        left: 150,
        top: 300 + index * 900,
      })),
    )
    .png()
    .toBuffer();
}

export function zipOf(files: Record<string, Buffer | string>) {
  const zip = new AdmZip();
  for (const [name, content] of Object.entries(files))
    zip.addFile(name, Buffer.from(content));
  return zip.toBuffer();
}

/** A Wallet pass's JSON, with an Aztec code unless `barcode` says otherwise. */
export function walletJson(
  message: string,
  barcode: object = {},
  rest: object = {},
) {
  return JSON.stringify({
    formatVersion: 1,
    barcodes: [
      {
        format: 'PKBarcodeFormatAztec',
        message,
        messageEncoding: 'iso-8859-1',
        ...barcode,
      },
    ],
    boardingPass: {
      headerFields: [{ key: 'f1', label: '搭乗口', value: '５８Ａ' }],
      auxiliaryFields: [
        { key: 'boarding-time', value: '6:45 PM' },
        { key: 'zone', value: 4 },
        { key: 'gateCloses', value: '19:00' },
      ],
    },
    ...rest,
  });
}

export function walletPass(...parts: Parameters<typeof walletJson>) {
  return zipOf({ 'pass.json': walletJson(...parts) });
}
