interface StartupNoticeProps {
  title: string;
  errorMessage?: string;
}

export function StartupNotice({ title, errorMessage }: StartupNoticeProps) {
  return (
    <main className="system notice">
      <h2>{title}</h2>
      {errorMessage && (
        <>
          <p id="startup-error" role="alert" className="muted">
            {errorMessage}
          </p>
          <button onClick={() => location.reload()}>Reload</button>
        </>
      )}
    </main>
  );
}
