export { arrange } from './arrange';
export { type Lettering, largestScaleOf, lettering, typefaces } from './lettering';
export { extent, motion, radius, space } from './measure';
export { type Tone, gradient, lift, tone } from './tone';
