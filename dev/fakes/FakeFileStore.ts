import {fromByteArray, toByteArray} from 'base64-js';
import {strToU8} from 'fflate';
import type {FileStore} from '../../services/FileStore';

/** The fakes exchange file content as data URIs. */
export function toDataUri(bytes: Uint8Array): string {
  return `data:application/octet-stream;base64,${fromByteArray(bytes)}`;
}

export class FakeFileStore implements FileStore {
  constructor(readonly files = new Map<string, Uint8Array>()) {}

  getUri(path: string) {
    return toDataUri(this.files.get(path) ?? new Uint8Array());
  }

  async importFile(sourceUri: string, path: string) {
    const base64 = sourceUri.slice(sourceUri.indexOf(',') + 1);
    await this.writeBytes(path, toByteArray(base64));
  }

  async writeText(path: string, text: string) {
    await this.writeBytes(path, strToU8(text));
  }

  async writeBytes(path: string, bytes: Uint8Array) {
    this.files.set(path, bytes);
  }

  async appendBytes(path: string, bytes: Uint8Array) {
    const existingBytes = this.files.get(path) ?? new Uint8Array();
    const combinedBytes = new Uint8Array(existingBytes.length + bytes.length);
    combinedBytes.set(existingBytes);
    combinedBytes.set(bytes, existingBytes.length);
    await this.writeBytes(path, combinedBytes);
  }

  async readBytes(path: string, range?: {offset: number; length: number}) {
    const bytes = this.files.get(path);
    if (!bytes) {
      throw new Error(`path must name an existing file, received ${path}`);
    }
    return range
      ? bytes.slice(range.offset, range.offset + range.length)
      : bytes;
  }

  async getSizeBytes(path: string) {
    return (await this.readBytes(path)).length;
  }

  async listFiles(directory: string) {
    return [...this.files.keys()].filter(path =>
      path.startsWith(`${directory}/`),
    );
  }

  async delete(path: string) {
    for (const filePath of [path, ...(await this.listFiles(path))]) {
      this.files.delete(filePath);
    }
  }
}
