export type Pedometer = object;
