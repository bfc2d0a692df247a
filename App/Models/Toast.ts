export interface Toast {
  tone: 'success' | 'info' | 'warning' | 'critical';
  title: string;
  message?: string;
}
