"""Pictures without a mouth: negatives for the view head, and surroundings for small mouths."""

from functools import cache
from pathlib import Path

import cv2
import numpy as np
import skimage.data
from numpy.random import Generator

from .augmentation import build_affine, warp_image
from .photos import Array, Photo, read_image

SKIN_COLOR = np.array([235, 185, 160])


@cache
def load_sample_pictures() -> list[Array]:
    paths = sorted(Path(skimage.data.data_dir).iterdir())
    return [read_image(path) for path in paths if path.suffix in (".png", ".jpg")]


def sample_picture(rng: Generator, size: Array) -> Array:
    """Returns a tinted crop of a scikit-image sample picture, with or without random ellipses."""
    pictures = load_sample_pictures()
    picture = pictures[rng.integers(len(pictures))]
    picture_size = np.array(picture.shape[1::-1])
    center = picture_size * rng.uniform(0.3, 0.7, 2)
    scale = size / picture_size * rng.uniform(1, 3)
    pixels = warp_image(picture, build_affine(center, scale, rng.uniform(0, 360), size), size)
    if rng.random() < 0.5:
        pixels = cv2.transform(pixels, np.diag(rng.uniform([0.7, 0.4, 0.4], 1.3)))
    for _ in range(rng.integers(40) if rng.random() < 0.3 else 0):
        ellipse = (
            rng.uniform(0, size).tolist(),
            rng.uniform(5, 90, 2).tolist(),
            rng.uniform(0, 180),
        )
        cv2.ellipse(pixels, ellipse, rng.uniform(0, 255, 3).tolist(), cv2.FILLED)
    return pixels


def sample_background(rng: Generator, size: Array) -> Array | None:
    """Returns a picture, a flat skin tone or grey, or None for border replication."""
    kind = rng.choice(["picture", "skin", "grey", "replicated"])
    if kind == "replicated":
        return None
    if kind == "picture":
        return sample_picture(rng, size)
    color = (
        SKIN_COLOR * rng.uniform(0.3, 1) if kind == "skin" else np.full(3, rng.uniform(-60, 280))
    )
    return np.tile(color.clip(0, 255).astype(np.uint8), (size[1], size[0], 1))


def sample_pattern(rng: Generator, size: Array) -> Array:
    """Returns rows of repeated shapes over a picture: windows and keys resemble teeth."""
    tile = np.full((32, 32, 3), rng.uniform(0, 255) + rng.normal(0, 25, 3)).clip(0, 255)
    color = (rng.uniform(0, 255) + rng.normal(0, 15, 3)).clip(0, 255)
    kind = rng.choice(["checkerboard", "grid", "dots", "picture"])
    if kind == "checkerboard":
        tile[:16, :16] = tile[16:, 16:] = color
    elif kind == "grid":
        tile[rng.integers(1, 16) :, rng.integers(1, 16) :] = color
    elif kind == "dots":
        cv2.circle(tile, (16, 16), int(rng.integers(6, 18)), color.tolist(), cv2.FILLED)
    else:
        tile[:] = sample_picture(rng, np.array([32, 32]))
    row_count, column_count = int(rng.integers(1, 7)), int(rng.integers(3, 13))
    pattern = np.tile(tile.astype(np.uint8), (row_count, column_count, 1))
    pattern_size = np.array(pattern.shape[1::-1])
    scale = size / pattern_size * rng.uniform([0.5, 0.3], 1.1)
    affine = build_affine(pattern_size / 2, scale, rng.normal(0, 12), size)
    return warp_image(pattern, affine, size, sample_picture(rng, size))


def remove_teeth(photos: list[Photo]) -> list[Array]:
    """Cuts the rows that hold teeth out of front views, which leaves closed lips, gums or skin."""
    pictures = []
    for photo in photos:
        if photo.view.startswith("frontal") and len(photo.tooth_boxes) >= 14:
            top, bottom = photo.tooth_boxes[:, 1].min(), photo.tooth_boxes[:, 3].max()
            picture = np.delete(photo.pixels, np.s_[max(0, int(top)) : int(bottom) + 2], axis=0)
            if len(picture) >= 100:
                pictures.append(picture)
    return pictures


def sample_toothless_mouth(pictures: list[Array], rng: Generator, size: Array) -> Array:
    picture = pictures[rng.integers(len(pictures))]
    picture_size = np.array(picture.shape[1::-1])
    center = picture_size * rng.uniform(0.35, 0.65, 2)
    scale = size / picture_size * rng.uniform(1, 2, 2)
    return warp_image(picture, build_affine(center, scale, rng.normal(0, 8), size), size)
