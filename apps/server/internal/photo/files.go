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
	maxParallelDecodes = 2
	// largePixelCount is just above the 1600 x 2133 of a portrait photo from the app. A larger image is decoded alone.
	largePixelCount = 3_500_000
)

// buildPhotoPath returns the directory that holds the sizes of one photo.
func (s *Store) buildPhotoPath(key string) string {
	return filepath.Join(s.directory, key[:2], key)
}

func buildSizePath(photoPath string, width int) string {
	return filepath.Join(photoPath, strconv.Itoa(width)+".jpg")
}

// writeFiles fills a temporary directory and renames it, so that all sizes appear at once and complete.
// The upload is buffered on disk until a decode slot is free, and so holds no memory.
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
	isLarge := pixelCount > largePixelCount
	slotCount := int64(1)
	if isLarge {
		slotCount = maxParallelDecodes
	}
	if err := s.decodeSlots.Acquire(ctx, slotCount); err != nil {
		return nil, err
	}
	defer s.decodeSlots.Release(slotCount)
	if isLarge {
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
