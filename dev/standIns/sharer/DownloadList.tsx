import { downloadFile } from './downloadFile';
import { FileSummary } from './FileSummary';

interface DownloadListProps {
  files: File[];
}

export function DownloadList({ files }: DownloadListProps) {
  return (
    <ul>
      {files.map((file, index) => (
        <li key={index}>
          <FileSummary file={file} />
          <button
            aria-label={`Download ${file.name}`}
            onClick={() => downloadFile(file)}
          >
            Download
          </button>
        </li>
      ))}
    </ul>
  );
}
