export type SampleName = 'demo' | 'usual' | 'large';
