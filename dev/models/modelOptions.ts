interface ModelShape {
  embeddingLength: number;
  feedForwardLength: number;
  layerCount: number;
  headCount: number;
  kvHeadCount: number;
  vocabularySize: number;
}

/** As Q8_0 files these take 2 MB, 29 MB and 144 MB. */
export const MODEL_SHAPES = {
  tiny: {
    embeddingLength: 128,
    feedForwardLength: 384,
    layerCount: 8,
    headCount: 4,
    kvHeadCount: 2,
    vocabularySize: 1024,
  },
  small: {
    embeddingLength: 512,
    feedForwardLength: 1536,
    layerCount: 8,
    headCount: 8,
    kvHeadCount: 4,
    vocabularySize: 2048,
  },
  medium: {
    embeddingLength: 576,
    feedForwardLength: 1536,
    layerCount: 30,
    headCount: 9,
    kvHeadCount: 3,
    vocabularySize: 24_576,
  },
} satisfies Record<string, ModelShape>;

export type ModelSize = keyof typeof MODEL_SHAPES;

export interface ModelOptions {
  size: ModelSize;
  /** `readable` and `multiByte` recite a script and ignore the prompt; `random` has only random weights. */
  text: 'readable' | 'multiByte' | 'random';
  /** Ends the script with an end-of-text token instead of repeating it. */
  stopsAtEnd: boolean;
  hasChatTemplate: boolean;
  /** The declared architecture. The tensors are always those of `llama`. */
  architecture: string;
  defect: 'none' | 'truncatedHeader' | 'truncatedData' | 'missingTensor';
  seed: number;
}

export const DEFAULT_MODEL_OPTIONS: ModelOptions = {
  size: 'tiny',
  text: 'readable',
  stopsAtEnd: false,
  hasChatTemplate: true,
  architecture: 'llama',
  defect: 'none',
  seed: 1,
};
