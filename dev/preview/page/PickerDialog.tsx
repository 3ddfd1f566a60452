import { base64 } from '@scure/base';
import { useState, type ReactElement } from 'react';
import type { ExternalFile } from '../../fakes/fake-sharing';
import { readBrowserFile } from './external-files';
import type { OpenPicker } from './preview';

const TITLES = { camera: 'Camera', library: 'Photos', files: 'Files' };

function formatSize(byteCount: number): string {
  const kibibytes = byteCount / 1024;
  return kibibytes < 1024 ? `${Math.ceil(kibibytes)} KB` : `${(kibibytes / 1024).toFixed(1)} MB`;
}

/** Takes the place of the system's camera, photo library and file picker. */
export function PickerDialog({ label, picker }: { label: string; picker: OpenPicker }): ReactElement {
  const [selectedFiles, setSelectedFiles] = useState<ExternalFile[]>([]);
  const showsPictures = picker.source !== 'files';
  const isLibrary = picker.source === 'library';

  function selectFile(file: ExternalFile): void {
    if (!isLibrary) picker.close([file]);
    else if (selectedFiles.includes(file)) setSelectedFiles(selectedFiles.filter((other) => other !== file));
    else if (selectedFiles.length < picker.selectionLimit) setSelectedFiles([...selectedFiles, file]);
  }

  return (
    <div className="picker-backdrop">
      <div className="picker" role="dialog" aria-label={label}>
        <header>
          <h3>{TITLES[picker.source]}</h3>
          <button className="button" onClick={() => picker.close([])}>
            Cancel
          </button>
          {isLibrary && (
            <button
              className="button primary"
              disabled={selectedFiles.length === 0}
              onClick={() => picker.close(selectedFiles)}
            >
              Add
            </button>
          )}
        </header>
        <div className={showsPictures ? 'picker-pictures' : 'picker-files'}>
          {picker.files.map((file) => (
            <button
              key={file.name}
              aria-label={file.name}
              aria-pressed={isLibrary ? selectedFiles.includes(file) : undefined}
              onClick={() => selectFile(file)}
            >
              {showsPictures ? (
                <img src={`data:${file.mime};base64,${base64.encode(file.bytes)}`} alt="" />
              ) : (
                <>
                  {file.name} <small>{formatSize(file.bytes.length)}</small>
                </>
              )}
            </button>
          ))}
        </div>
        <label className="button picker-browse">
          Choose from this computer…
          <input
            type="file"
            accept={showsPictures ? 'image/*' : undefined}
            multiple={isLibrary}
            onChange={(event) =>
              void Promise.all(Array.from(event.target.files ?? [], readBrowserFile)).then(picker.close)
            }
          />
        </label>
      </div>
    </div>
  );
}
