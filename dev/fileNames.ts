/** Directory semantics for stand-in file stores that keep a flat map of `directory/file` names. */

export function listTopLevelNames(fileNames: Iterable<string>): string[] {
  return [...new Set([...fileNames].map((fileName) => fileName.replace(/\/.*/, '')))];
}

/** Returns the file called `entryName`, or the files in the directory of that name. */
export function listEntryFileNames(fileNames: Iterable<string>, entryName: string): string[] {
  return [...fileNames].filter((fileName) => `${fileName}/`.startsWith(`${entryName}/`));
}
