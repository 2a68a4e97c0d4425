import { useRef, useState } from 'react';

import type { ErrorCode } from '@/domain/error-codes';
import { UNFINISHED_UPLOAD } from '@/domain/media/paths';
import type { Refusal } from '@/domain/refusal';
import { toRefusal } from '@/services/firebase/errors';
import { newId } from '@/services/ids';
import { mediaStore } from '@/services/media/media-store';

import type { PickedFile } from './pick';

const WORTH_RETRYING: ErrorCode[] = ['offline', 'unreachable', 'unexpected'];

interface UploadState {
  file?: PickedFile;
  /** From 0 to 1 while the file is being sent. */
  progress?: number;
  refusal?: Refusal;
}

export interface Upload extends UploadState {
  send: (file: PickedFile) => void;
  retry: (() => void) | undefined;
  clear: () => void;
}

/** Sends one file at a time to a folder, and tells the form its path. The latest choice wins. */
export function useUpload(folder: string, onChange: (path: string | null) => void): Upload {
  const [state, setState] = useState<UploadState>({});
  const latest = useRef<string>(undefined);

  const send = async (file: PickedFile): Promise<void> => {
    const path = (latest.current = `${folder}/${newId()}`);
    const report = (next: UploadState): void => {
      if (latest.current === path) setState({ file, ...next });
    };
    onChange(UNFINISHED_UPLOAD);
    report({ progress: 0 });
    try {
      await mediaStore.put(path, file, (progress) => report({ progress }));
      report({});
      if (latest.current === path) onChange(path);
    } catch (error) {
      report({ refusal: toRefusal(error) });
    }
  };

  const { file, refusal } = state;
  const canRetry = file && refusal && WORTH_RETRYING.includes(refusal.code);
  return {
    ...state,
    send,
    retry: canRetry ? () => send(file) : undefined,
    clear() {
      latest.current = undefined;
      setState({});
      onChange(null);
    },
  };
}
