// Writes the BlazePose models to assets/models/, and the browser's TFLite runtime to dev/public/.
import { cpSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { addRgbaInput } from './tflite/addRgbaInput.mjs';
import { pruneModel } from './tflite/pruneModel.mjs';
import { readModel } from './tflite/readModel.mjs';
import { writeModel } from './tflite/writeModel.mjs';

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
  const path = createRequire(import.meta.url).resolve(`@mediapipe/pose/${fileName}`);
  return readModel(readFileSync(path));
}

function saveModel(fileName, model) {
  writeFileSync(new URL(fileName, MODEL_DIRECTORY), writeModel(model));
}

const detector = readSourceModel('pose_solution_packed_assets.data');
const landmarks = pruneModel(readSourceModel('pose_landmark_lite.tflite'), LANDMARK_OUTPUT_INDEXES);

mkdirSync(MODEL_DIRECTORY, { recursive: true });
saveModel('pose_detector.tflite', addRgbaInput(detector, { normalizationMin: -1 }));
saveModel('pose_landmarks.tflite', addRgbaInput(landmarks, { normalizationMin: 0 }));
cpSync(RUNTIME_SOURCE_DIRECTORY, RUNTIME_DIRECTORY, {
  recursive: true,
  filter: (path) => !UNUSED_RUNTIME_PATTERN.test(path),
});
