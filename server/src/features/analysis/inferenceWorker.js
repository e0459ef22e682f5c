// JavaScript with checked JSDoc types, because tsx cannot load TypeScript in a Node 20 worker.
import { fileURLToPath, URL } from "node:url";
import { InferenceSession, Tensor } from "onnxruntime-node";

/** @param {string} fileName */
function loadModel(fileName) {
  const path = fileURLToPath(new URL(`../../../models/${fileName}`, import.meta.url));
  return InferenceSession.create(path, { intraOpNumThreads: 1 });
}

const sessions = {
  toothDetector: loadModel("toothDetector.onnx"),
  markClassifier: loadModel("markClassifier.onnx"),
};

export async function waitUntilLoaded() {
  await Promise.all(Object.values(sessions));
}

/** @type {import("./inference.ts").RunModel} */
export default async function runModel({ model, image, boxCorners }) {
  const session = await sessions[model];
  const outputs = await session.run({
    pixels: new Tensor("uint8", image.pixels, [image.height, image.width, 3]),
    ...(boxCorners && { boxes: new Tensor("float32", boxCorners.flat(), [boxCorners.length, 4]) }),
  });
  return Object.fromEntries(
    Object.entries(outputs).map(([name, { data }]) => [name, [...data].map(Number)]),
  );
}
