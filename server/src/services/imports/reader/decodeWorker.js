// Runs in a worker thread, because these library calls are synchronous and take seconds on a large file.
// It is JavaScript because Node loads a worker's entry file directly, also when the server runs from source.
import { Buffer } from 'node:buffer';
import { serialize } from 'node:v8';
import { parentPort, workerData } from 'node:worker_threads';

const BATCH_ROW_COUNT = 500;
const TEXT_ENCODINGS = ['utf-8', 'windows-1252', 'utf-16', 'utf-16-le', 'utf-16-be'];

async function detectEncoding(bytes) {
  const { chardet } = await import('jschardet');
  // By default the detector samples only 200 kB, and takes short Portuguese text for a Baltic code page.
  return chardet.detect(bytes, { maxBytes: bytes.length, includeEncodings: TEXT_ENCODINGS }).encoding;
}

async function readWorkbook(bytes) {
  const { default: readExcelFile } = await import('read-excel-file/node');
  return (await readExcelFile(bytes)).map(({ sheet, data }) => {
    // Serialized separately, so that the main thread can deserialize one batch at a time.
    const batches = [];
    for (let index = 0; index < data.length; index += BATCH_ROW_COUNT) {
      batches.push(serialize(data.slice(index, index + BATCH_ROW_COUNT)));
    }
    return { name: sheet, batches };
  });
}

const { task, bytes } = workerData;
const runTask = { detectEncoding, readWorkbook }[task];
parentPort.postMessage(await runTask(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength)));
