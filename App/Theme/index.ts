export * from './layout';
export * from './palette';
export * from './ThemeContext';
export * from './typography';
export * from './windowSize';
