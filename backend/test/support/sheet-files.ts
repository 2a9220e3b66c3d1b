import { execFileSync } from 'node:child_process';
import Papa from 'papaparse';
import type { TestPerson } from './test-app';

export function sheetClient({ http }: TestPerson) {
  const send = (name: string, file: string | Buffer, query: object = {}) =>
    http
      .post(`/staff/sheets/${name}`)
      .query(query)
      .attach('file', Buffer.from(file), 'sheet');
  return {
    send,
    preview: async (name: string, file: string | Buffer) =>
      (await send(name, file).expect(200)).body,
    apply: async (name: string, file: string | Buffer, query: object = {}) =>
      (await send(name, file, { ...query, apply: true }).expect(200)).body,
    download: async (path: string, query: object): Promise<Buffer> =>
      (
        await http
          .get(`/staff/${path}`)
          .query(query)
          .responseType('blob')
          .expect(200)
      ).body,
  };
}

export function csvRows(file: Buffer): string[][] {
  return Papa.parse<string[]>(file.toString(), { skipEmptyLines: true }).data;
}

/** A workbook's first sheet, read in a process of its own because the library is ESM. */
export function workbookRows(file: Buffer): unknown[][] {
  const script = `import { readXlsx } from 'hucre/xlsx'; import { readFileSync } from 'node:fs';
    console.log(JSON.stringify((await readXlsx(readFileSync(0))).sheets[0].rows));`;
  const args = ['--input-type=module', '-e', script];
  return JSON.parse(String(execFileSync('node', args, { input: file })));
}
