interface FileSummaryProps {
  file: File;
}

export function FileSummary({ file }: FileSummaryProps) {
  return (
    <div>
      <strong>{file.name}</strong>
      <p className="muted">
        <span data-testid="mimeType">{file.type}</span> ·{' '}
        {file.size.toLocaleString()} bytes
      </p>
    </div>
  );
}
