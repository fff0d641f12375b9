const SAMPLE_PATTERN = /^(\w+)\{(.*)\} (\S+)/;
const LABEL_PATTERN = /(\w+)="((?:[^"\\]|\\.)*)"/g;

export interface MetricSample {
  name: string;
  labels: Partial<Record<string, string>>;
  value: number;
}

function unescapeLabelValue(text: string): string {
  return text.replaceAll(/\\(.)/g, (_match, character: string) => (character === 'n' ? '\n' : character));
}

function parseLabels(text: string): MetricSample['labels'] {
  return Object.fromEntries(
    Array.from(text.matchAll(LABEL_PATTERN), ([, name = '', value = '']) => [name, unescapeLabelValue(value)]),
  );
}

/** A server without monitors still declares the types of its metrics. */
export function isMetricsDocument(text: string): boolean {
  return /^# TYPE /m.test(text);
}

/** Returns the labelled samples of a Prometheus text document whose value is a finite number. */
export function parseMetrics(text: string): MetricSample[] {
  return text.split('\n').flatMap((line) => {
    const [, name, labelText = '', valueText] = SAMPLE_PATTERN.exec(line) ?? [];
    const value = Number(valueText);
    return name !== undefined && Number.isFinite(value) ? [{ name, labels: parseLabels(labelText), value }] : [];
  });
}
