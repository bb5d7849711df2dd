const OTHER_FORMAT_BY_EXTENSION = new Map([
  ['bin', 'PyTorch or GGML'],
  ['ckpt', 'checkpoint'],
  ['ggml', 'GGML'],
  ['h5', 'Keras'],
  ['keras', 'Keras'],
  ['litertlm', 'LiteRT'],
  ['llamafile', 'llamafile'],
  ['mlmodel', 'Core ML'],
  ['mlpackage', 'Core ML'],
  ['msgpack', 'Flax'],
  ['npz', 'NumPy'],
  ['onnx', 'ONNX'],
  ['ort', 'ONNX'],
  ['pb', 'TensorFlow'],
  ['pt', 'PyTorch'],
  ['pte', 'ExecuTorch'],
  ['pth', 'PyTorch'],
  ['safetensors', 'Safetensors'],
  ['task', 'MediaPipe'],
  ['tflite', 'LiteRT'],
]);

function getExtension(fileName: string): string {
  return /\.([^./]+)$/.exec(fileName)?.[1]?.toLowerCase() ?? '';
}

export function hasGgufExtension(fileName: string): boolean {
  return getExtension(fileName) === 'gguf';
}

/** Names the model format that the extension of `fileName` denotes, unless it is GGUF or unknown. */
export function getOtherFormatName(fileName: string): string | null {
  return OTHER_FORMAT_BY_EXTENSION.get(getExtension(fileName)) ?? null;
}
