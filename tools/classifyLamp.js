// Prints a JSON line for each image, through the app's own preprocessing and model.
import fs from 'node:fs/promises';
import path from 'node:path';
import './lamps/modelAsset';
import { classifyLamp } from '@/services/lamps/lampScanService';
import { decodePicture } from './lamps/decodePicture';

// npm runs scripts from the project's root, but paths are meant from where the command was typed.
const typedIn = process.env.INIT_CWD ?? '.';

async function classifyFile(file) {
  try {
    const picture = await decodePicture(
      await fs.readFile(path.resolve(typedIn, file)),
    );
    const { lampId, confidence } = await classifyLamp(picture);
    return {
      file,
      lamp: lampId,
      confidence: Math.floor(confidence * 1000) / 1000,
    };
  } catch ({ message }) {
    process.exitCode = 1;
    return { file, lamp: null, confidence: 0, error: message };
  }
}

async function main(files) {
  if (files.length === 0) {
    console.error('Usage: npm run -s classify:lamp -- IMAGE...');
    process.exitCode = 2;
  }
  for (const file of files) {
    console.log(JSON.stringify(await classifyFile(file)));
  }
}

main(process.argv.slice(2));
