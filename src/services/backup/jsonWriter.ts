import type { FilePath, FileStore } from '../device/files';

const INDENT = '  ';

export type JsonWriter = Awaited<ReturnType<typeof createJsonWriter>>;

/** Writes one JSON object to a file in pieces, with one member or element a line. */
export async function createJsonWriter(files: FileStore, path: FilePath) {
  await files.write(path, '{', 'utf8');
  const closingBrackets = ['}'];
  let isContainerEmpty = true;
  let pendingText = '';

  const getLineBreak = () => `\n${INDENT.repeat(closingBrackets.length)}`;
  const getSeparator = () => `,${getLineBreak()}`;

  function addLine(text: string) {
    pendingText += (isContainerEmpty ? getLineBreak() : getSeparator()) + text;
    isContainerEmpty = false;
  }

  function openContainer(key: string, opening: string, closing: string) {
    addLine(`${JSON.stringify(key)}: ${opening}`);
    closingBrackets.push(closing);
    isContainerEmpty = true;
  }

  function closeContainer() {
    const bracket = closingBrackets.pop();
    pendingText += isContainerEmpty ? bracket : getLineBreak() + bracket;
    isContainerEmpty = false;
  }

  return {
    getSeparator,
    closeContainer,
    openObject: (key: string) => openContainer(key, '{', '}'),
    openArray: (key: string) => openContainer(key, '[', ']'),
    addMembers(members: object) {
      for (const [key, value] of Object.entries(members)) {
        addLine(`${JSON.stringify(key)}: ${JSON.stringify(value)}`);
      }
    },
    /** `json` is one element, or several joined by `getSeparator()`. */
    async writeElements(json: string) {
      addLine(json);
      await files.append(path, pendingText, 'utf8');
      pendingText = '';
    },
    async finishDocument() {
      closeContainer();
      await files.append(path, `${pendingText}\n`, 'utf8');
    },
  };
}
