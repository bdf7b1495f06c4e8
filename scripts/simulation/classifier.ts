import { bisectLeft, bisectRight, sort } from 'd3-array';
import { Matrix, solve } from 'ml-matrix';
import { computeMean } from './statistics';

/** One feature vector for each window. */
export type Samples = number[][];

export interface Fold {
  real: Samples;
  simulated: Samples;
}

const NEWTON_ITERATION_COUNT = 8;
/** The L2 penalty on standardized features, against a loss in which each class has weight 1. */
const PENALTY = 0.01;

/** Returns the probability that a random real score exceeds a random simulated one. */
export function computeAuc(realScores: number[], simulatedScores: number[]): number {
  const sortedScores = sort(simulatedScores);
  const ranks = realScores.map(
    (score) => (bisectLeft(sortedScores, score) + bisectRight(sortedScores, score)) / 2,
  );
  return computeMean(ranks) / sortedScores.length;
}

/** Fits a class-balanced logistic regression by Newton's method and returns its scoring function. */
function trainClassifier({ real, simulated }: Fold): (samples: Samples) => number[] {
  const trainingSamples = [...real, ...simulated];
  const means = new Matrix(trainingSamples).mean('column');
  const stds = new Matrix(trainingSamples).standardDeviation('column').map((std) => std || 1);
  const createDesignMatrix = (samples: Samples): Matrix =>
    new Matrix(samples)
      .subRowVector(means)
      .divRowVector(stds)
      .addColumn(samples.map(() => 1));

  const design = createDesignMatrix(trainingSamples);
  const labels = Matrix.columnVector([...real.map(() => 1), ...simulated.map(() => 0)]);
  const sampleWeights = [real, simulated].flatMap((samples) =>
    samples.map(() => 1 / samples.length),
  );
  const weightedTranspose = design.transpose().mulRowVector(sampleWeights);

  const coefficients = Matrix.zeros(design.columns, 1);
  for (let iteration = 0; iteration < NEWTON_ITERATION_COUNT; iteration += 1) {
    const probabilities = design.mmul(coefficients).neg().exp().add(1).pow(-1);
    const variances = probabilities.to1DArray().map((value) => value * (1 - value));
    const gradient = weightedTranspose
      .mmul(Matrix.sub(probabilities, labels))
      .add(Matrix.mul(coefficients, PENALTY));
    const hessian = weightedTranspose
      .mmul(design.clone().mulColumnVector(variances))
      .add(Matrix.eye(design.columns).mul(PENALTY));
    coefficients.sub(solve(hessian, gradient));
  }
  return (samples) => createDesignMatrix(samples).mmul(coefficients).to1DArray();
}

/** Scores each fold with a classifier trained on the others, and returns the mean AUC. */
export function crossValidateAuc(folds: readonly Fold[]): number {
  const aucs = folds.map((testFold) => {
    const trainingFolds = folds.filter((fold) => fold !== testFold);
    const scoreSamples = trainClassifier({
      real: trainingFolds.flatMap(({ real }) => real),
      simulated: trainingFolds.flatMap(({ simulated }) => simulated),
    });
    return computeAuc(scoreSamples(testFold.real), scoreSamples(testFold.simulated));
  });
  return computeMean(aucs);
}
