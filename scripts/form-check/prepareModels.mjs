// Writes the BlazePose models to assets/models/, and the browser's TFLite runtime to dev/public/.
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { pruneModel } from './pruneModel.mjs';

const MODEL_DIRECTORY = new URL('../../assets/models/', import.meta.url);
const RUNTIME_DIRECTORY = new URL('../../dev/public/litert/', import.meta.url);
const RUNTIME_SOURCE_DIRECTORY = new URL(
  '../../node_modules/@litertjs/core/wasm/',
  import.meta.url,
);
const UNUSED_RUNTIME_PATTERN = /litert_wasm_(jspi|threaded)_/;

// Landmarks, presence and world landmarks. The mask and the heatmap are slow and unused.
const LANDMARK_OUTPUT_INDEXES = [0, 1, 4];

function readSourceModel(fileName) {
  return readFileSync(createRequire(import.meta.url).resolve(`@mediapipe/pose/${fileName}`));
}

mkdirSync(MODEL_DIRECTORY, { recursive: true });
writeFileSync(
  new URL('pose_detector.tflite', MODEL_DIRECTORY),
  readSourceModel('pose_solution_packed_assets.data'),
);
writeFileSync(
  new URL('pose_landmarks.tflite', MODEL_DIRECTORY),
  pruneModel(readSourceModel('pose_landmark_lite.tflite'), LANDMARK_OUTPUT_INDEXES),
);
cpSync(RUNTIME_SOURCE_DIRECTORY, RUNTIME_DIRECTORY, {
  recursive: true,
  filter: (path) => !UNUSED_RUNTIME_PATTERN.test(path),
});
