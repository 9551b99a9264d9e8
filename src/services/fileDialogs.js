import {
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import { Buffer } from 'buffer';
import { Platform, Share } from 'react-native';

const unlessCanceled = result => error => {
  if (error?.code === errorCodes.OPERATION_CANCELED) return result;
  throw error;
};

// A file left behind is harmless: the system clears these folders.
const discard = path => unlink(path).catch(() => {});

/** `checkSize` may throw to refuse the file before it is read. */
export async function pickFile(checkSize) {
  const [picked] = await pick().catch(unlessCanceled([]));
  if (!picked) return null;
  checkSize(picked.size);

  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'import' }],
    destination: 'cachesDirectory',
  });
  if (copy.status !== 'success') throw new Error(copy.copyError);
  const path = decodeURIComponent(copy.localUri);
  try {
    // Some providers give no size until the file is copied.
    checkSize((await stat(path)).size);
    return {
      name: picked.name ?? '',
      bytes: Buffer.from(await readFile(path, 'base64'), 'base64'),
    };
  } finally {
    await discard(path);
  }
}

async function share(url) {
  const { action } = await Share.share({ url });
  return action === Share.sharedAction;
}

async function saveAs(url, { name, mimeType }) {
  const [saved] = await saveDocuments({
    sourceUris: [url],
    fileName: name,
    mimeType,
  }).catch(unlessCanceled([]));
  if (saved?.error) throw new Error(saved.error);
  return Boolean(saved);
}

export async function saveFile(file) {
  const path = `${TemporaryDirectoryPath.replace(/\/$/, '')}/${file.name}`;
  // On Android, Share drops files.
  const handOver = Platform.OS === 'android' ? saveAs : share;
  try {
    await writeFile(path, file.text, 'utf8');
    return await handOver(`file://${encodeURI(path)}`, file);
  } finally {
    await discard(path);
  }
}
