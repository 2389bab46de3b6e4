package photo

import (
	"context"
	"errors"
	"io"
	"os"
	"path/filepath"
	"runtime"
	"strconv"
)

const (
	directoryMode = 0o750
	// temporarySuffix marks the directory of an upload in progress.
	temporarySuffix    = ".tmp"
	maxParallelDecodes = 3
	// minDecodeWeight is the share of Store.decodeBudget that even a small image takes.
	minDecodeWeight = maxPixelCount / maxParallelDecodes
)

// buildPhotoPath returns the directory that holds the sizes of one photo.
func (s *Store) buildPhotoPath(key string) string {
	return filepath.Join(s.directory, key[:2], key)
}

func buildSizePath(photoPath string, width int) string {
	return filepath.Join(photoPath, strconv.Itoa(width)+".jpg")
}

// writeFiles fills a temporary directory and renames it, so that all sizes appear at once and complete.
// The upload waits on disk for its turn to be decoded, and so holds no memory.
func (s *Store) writeFiles(ctx context.Context, key string, upload io.Reader) error {
	photoPath := s.buildPhotoPath(key)
	temporaryPath := photoPath + temporarySuffix
	uploadPath := filepath.Join(temporaryPath, "upload")
	if err := os.MkdirAll(temporaryPath, directoryMode); err != nil {
		return err
	}
	if err := copyToFile(uploadPath, upload); err != nil {
		return err
	}
	filesByWidth, err := s.convertUpload(ctx, uploadPath)
	if err != nil {
		return err
	}
	if err := os.Remove(uploadPath); err != nil {
		return err
	}
	for width, content := range filesByWidth {
		if err := writeSyncedFile(buildSizePath(temporaryPath, width), content); err != nil {
			return err
		}
	}
	if err := os.Rename(temporaryPath, photoPath); err != nil {
		return err
	}
	return errors.Join(syncDirectory(photoPath), syncDirectory(filepath.Dir(photoPath)), syncDirectory(s.directory))
}

func (s *Store) convertUpload(ctx context.Context, uploadPath string) (map[int][]byte, error) {
	pixelCount, err := readPixelCount(uploadPath)
	if err != nil {
		return nil, err
	}
	weight := max(pixelCount, minDecodeWeight)
	if err := s.decodeBudget.Acquire(ctx, weight); err != nil {
		return nil, err
	}
	defer s.decodeBudget.Release(weight)
	if pixelCount > minDecodeWeight {
		// Otherwise the next large decode allocates before these buffers are collected, which doubles the peak.
		defer runtime.GC()
	}
	return encodeSizes(uploadPath)
}

func (s *Store) removeFiles(key string) error {
	photoPath := s.buildPhotoPath(key)
	return errors.Join(os.RemoveAll(photoPath+temporarySuffix), os.RemoveAll(photoPath))
}

func copyToFile(path string, source io.Reader) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	_, err = io.Copy(file, source)
	return errors.Join(err, file.Close())
}

func writeSyncedFile(path string, content []byte) error {
	file, err := os.Create(path)
	if err != nil {
		return err
	}
	_, err = file.Write(content)
	return errors.Join(err, file.Sync(), file.Close())
}

func syncDirectory(path string) error {
	directory, err := os.Open(path)
	if err != nil {
		return err
	}
	return errors.Join(directory.Sync(), directory.Close())
}

func checkWritable(directory string) error {
	if err := os.MkdirAll(directory, directoryMode); err != nil {
		return err
	}
	probePath, err := os.MkdirTemp(directory, "probe")
	if err != nil {
		return err
	}
	return os.Remove(probePath)
}
