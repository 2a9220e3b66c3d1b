import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { NamedFile } from '../../services/device/file-picker';
import { RequestError } from '../../services/request-error';
import { sendingOnce, type SendOnce } from '../../services/staff/send-once';
import {
  issueTickets,
  matchPasses,
  readBarcodeFile,
} from '../../services/ticketing/ticketing-service';
import {
  issueRequestOf,
  sortBatch,
  withPasses,
  type BatchPass,
  type PlacedPass,
  type SortedBatch,
} from '../../utils/ticketing/pass-batch';
import { refreshAfterStaffWrite } from '../staff/use-staff-records';

export interface FailedFile {
  file: NamedFile;
  error: unknown;
}

export interface Progress {
  done: number;
  total: number;
}

export interface PassBatch extends SortedBatch {
  isEmpty: boolean;
  /** A second try would end the same way. */
  badFiles: FailedFile[];
  /** The connection or the sign-in failed, and they can be tried again. */
  unreadFiles: FailedFile[];
  /** In files, while some are being read. */
  reading: Progress | null;
  /** In bookings, while they are being issued. */
  issuing: Progress | null;
  addFiles: (files: NamedFile[]) => void;
  dismissFile: (file: NamedFile) => void;
  choose: (pass: BatchPass, choice: BatchPass['choice']) => void;
  issue: UseMutationResult<void, Error, void>;
  clear: () => void;
}

const NO_PROGRESS: Progress = { done: 0, total: 0 };

/** The server looked at the tickets and said no, so the other bookings can go on. */
function isRefusal(failure: unknown): failure is RequestError {
  return (
    failure instanceof RequestError &&
    [400, 404, 409].includes(failure.status ?? 0)
  );
}

function isBadFile({ error }: FailedFile): boolean {
  return (
    error instanceof RequestError && [413, 415, 422].includes(error.status ?? 0)
  );
}

/** A day's files: read one after another, matched to their bookings, and issued a booking at a time. */
export function usePassBatch(): PassBatch {
  const [passes, setPasses] = useState<BatchPass[]>([]);
  const [failedFiles, setFailedFiles] = useState<FailedFile[]>([]);
  const [reading, setReading] = useState(NO_PROGRESS);
  const [issuing, setIssuing] = useState(NO_PROGRESS);
  const line = useRef({ last: Promise.resolve(), isOpen: true });
  const [senders] = useState(() => new Map<string, SendOnce>());
  const sorted = useMemo(() => sortBatch(passes), [passes]);
  useEffect(() => {
    const { current } = line;
    current.isOpen = true;
    return () => void (current.isOpen = false);
  }, []);

  const update = (
    changed: BatchPass[],
    change: (pass: BatchPass) => Partial<BatchPass>,
  ): void =>
    setPasses((all) =>
      all.map((pass) =>
        changed.some(({ key }) => key === pass.key)
          ? { ...pass, ...change(pass) }
          : pass,
      ),
    );
  const dismissFile = (file: NamedFile): void =>
    setFailedFiles((all) => all.filter((failed) => failed.file !== file));

  const read = async (file: NamedFile): Promise<void> => {
    if (!line.current.isOpen) return;
    try {
      const barcodes = await readBarcodeFile(file);
      const matches = await matchPasses(barcodes.map(({ id }) => id));
      setPasses((all) => withPasses(all, file.name, barcodes, matches));
      if (barcodes.some(({ boardingPass }) => !boardingPass))
        throw new RequestError('not_a_pass', 422);
    } catch (error) {
      setFailedFiles((all) => [...all, { file, error }]);
    }
    setReading(({ done, total }) =>
      done + 1 === total ? NO_PROGRESS : { done: done + 1, total },
    );
  };

  const issueBooking = async (placed: PlacedPass[]): Promise<void> => {
    const { bookingId } = placed[0].place;
    if (!senders.has(bookingId)) senders.set(bookingId, sendingOnce());
    try {
      const { sent } = await senders.get(bookingId)!(placed, (input, headers) =>
        issueTickets(issueRequestOf(input), headers),
      );
      update(
        sent.map(({ pass }) => pass),
        () => ({ isDone: true }),
      );
    } catch (refusal) {
      if (!isRefusal(refusal)) throw refusal;
      // The agent decides again, on the tickets as they now stand.
      const refused = placed.map(({ pass }) => pass);
      const fresh = await matchPasses([
        ...new Set(refused.map(({ barcodeId }) => barcodeId)),
      ]);
      update(refused, ({ barcodeId, leg }) => ({
        ...fresh.find(
          (match) =>
            match.barcodeId === barcodeId && match.leg.from === leg.from,
        ),
        refusal,
        choice: undefined,
      }));
    }
  };

  const issue = useMutation({
    mutationFn: async () => {
      const total = sorted.ready.length;
      for (const [done, placed] of sorted.ready.entries()) {
        setIssuing({ done, total });
        await issueBooking(placed);
      }
    },
    onSettled: refreshAfterStaffWrite,
  });

  return {
    ...sorted,
    isEmpty: passes.length + failedFiles.length + reading.total === 0,
    badFiles: failedFiles.filter(isBadFile),
    unreadFiles: failedFiles.filter((failed) => !isBadFile(failed)),
    reading: reading.total > 0 ? reading : null,
    issuing: issue.isPending ? issuing : null,
    issue,
    dismissFile,
    addFiles: (files) => {
      files.forEach(dismissFile);
      setReading(({ done, total }) => ({ done, total: total + files.length }));
      for (const file of files)
        line.current.last = line.current.last.then(() => read(file));
    },
    choose: (pass, choice) => update([pass], () => ({ choice })),
    clear: () => {
      setPasses([]);
      setFailedFiles([]);
      issue.reset();
    },
  };
}
