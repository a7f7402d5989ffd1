export * from './grip';
export * from './LinedHole';
export * from './Liner';
export * from './PitchLens';
export * from './SpanArc';
