"""Augmented detector inputs with their dense targets."""

from collections import Counter
from typing import Generic, NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from .augmentation import build_affine, jitter_photometry, transform_boxes, warp_image
from .backgrounds import sample_background
from .photos import UNLABELLED, Array, ArrayT, Photo, get_centers, get_sizes

INPUT_SIZE = np.array([256, 192])
STRIDE = 4
GRID_WIDTH, GRID_HEIGHT = INPUT_SIZE // STRIDE

# The classes (front, upper, lower, no mouth) that each view label allows.
VIEW_MASKS = {
    "frontal": (1, 0, 0, 0),
    "lateral": (1, 0, 0, 0),
    "frontal_or_lateral": (1, 0, 0, 0),
    "occlusal_upper": (0, 1, 0, 0),
    "occlusal_lower": (0, 0, 1, 0),
    "occlusal": (0, 1, 1, 0),
    "partial": (1, 1, 1, 0),
    "no_mouth": (0, 0, 0, 1),
}


class DetectorSample(NamedTuple, Generic[ArrayT]):
    pixels: ArrayT
    view_mask: ArrayT
    has_tooth_labels: ArrayT
    heatmap: ArrayT
    # Per grid cell, the box (in cells), type and jaw of the tooth that the cell belongs to.
    tooth_targets: ArrayT
    # Sums to about 1 over the cells of each tooth.
    cell_weights: ArrayT


def compute_sampling_weights(photos: list[Photo], dataset_shares: dict[str, float]) -> Array:
    """Gives each dataset its share, with fewer close-ups and more typed occlusal views."""
    photo_counts = Counter(photo.dataset for photo in photos)
    weights = np.array([dataset_shares[p.dataset] / photo_counts[p.dataset] for p in photos])
    weights[[photo.view == "partial" for photo in photos]] *= 0.4
    weights[[p.is_occlusal and p.dataset in ("tooth_types", "dentalai") for p in photos]] *= 2.5
    return np.asarray(weights / weights.sum())


def infer_jaws(photo: Photo) -> Array:
    """Labels a front-view tooth 1 (upper) if another lies below it, and 0 if one lies above."""
    jaws = np.full(len(photo.tooth_boxes), UNLABELLED)
    if photo.view.startswith("frontal"):
        centers, sizes = get_centers(photo.tooth_boxes), get_sizes(photo.tooth_boxes)
        offsets = (centers[None] - centers[:, None]) / ((sizes[None] + sizes[:, None]) / 2 + 1e-6)
        is_same_column = np.abs(offsets[..., 0]) < 0.5
        has_below = (is_same_column & (offsets[..., 1] > 0.5)).any(axis=1)
        has_above = (is_same_column & (offsets[..., 1] < -0.5)).any(axis=1)
        jaws[has_below & ~has_above] = 1
        jaws[has_above & ~has_below] = 0
    return jaws


def locate_mouth(photo: Photo) -> tuple[Array, Array, Array]:
    """Returns the center and extent of the teeth, and that extent with a bounded aspect ratio."""
    start, end = np.zeros(2), np.array(photo.pixels.shape[1::-1], float)
    if len(photo.tooth_boxes) >= 8:
        start, end = photo.tooth_boxes[:, :2].min(axis=0), photo.tooth_boxes[:, 2:].max(axis=0)
    extent = end - start
    return (start + end) / 2, extent, np.maximum(extent, extent[::-1] * [0.7, 0.45])


def sample_affine(photo: Photo, rng: Generator) -> Array:
    """Frames the teeth tightly, as the second inference pass does, or loosely, as the first."""
    center, extent, region_size = locate_mouth(photo)
    region_size = region_size * rng.uniform(0.95, 1.3, 2)
    if rng.random() < 0.22:
        region_size = region_size.max() * rng.uniform(1.1, 3) * rng.uniform([0.9, 0.65], 1.1)
    slack = np.maximum(region_size - extent, 0.2 * region_size)
    center = center + slack * rng.uniform(-0.4, 0.4, 2)
    flips = [rng.choice([-1, 1]), -1 if photo.is_occlusal and rng.random() < 0.2 else 1]
    degrees = rng.uniform(-22, 22) if rng.random() < 0.35 else rng.normal(0, 2)
    return build_affine(center, INPUT_SIZE / region_size * np.array(flips), degrees, INPUT_SIZE)


def render_targets(teeth: Array) -> tuple[Array, Array, Array]:
    """Rasterizes rows of (left, top, right, bottom, type, jaw), with boxes in grid cells."""
    heatmap = np.zeros((GRID_HEIGHT, GRID_WIDTH), np.float32)
    cell_weights = np.zeros_like(heatmap)
    tooth_targets = np.zeros((*heatmap.shape, 6), np.float32)
    centers, sigmas = get_centers(teeth[:, :4]), np.maximum(get_sizes(teeth[:, :4]) / 6, 0.45)
    columns = np.exp(-0.5 * ((np.arange(GRID_WIDTH) + 0.5 - centers[:, :1]) / sigmas[:, :1]) ** 2)
    rows = np.exp(-0.5 * ((np.arange(GRID_HEIGHT) + 0.5 - centers[:, 1:]) / sigmas[:, 1:]) ** 2)
    is_visible = ((centers > 0) & (centers < [GRID_WIDTH, GRID_HEIGHT])).all(axis=1)
    windows = (teeth[:, :4] + [-1, -1, 2, 2]).clip(0).astype(int)
    for index in np.flatnonzero(is_visible):
        left, top, right, bottom = windows[index]
        window = np.s_[top:bottom, left:right]
        gaussian = rows[index, top:bottom, None] * columns[index, left:right]
        gaussian /= gaussian.max()
        is_nearest = gaussian > heatmap[window]
        core = gaussian * (gaussian > 0.3)
        np.copyto(heatmap[window], gaussian, where=is_nearest)
        np.copyto(cell_weights[window], core / core.sum(), where=is_nearest)
        tooth_targets[window][is_nearest] = teeth[index]
    return heatmap, tooth_targets, cell_weights


def sample_mouth(photo: Photo, rng: Generator) -> DetectorSample[Array]:
    affine = sample_affine(photo, rng)
    pixels = warp_image(photo.pixels, affine, INPUT_SIZE, sample_background(rng, INPUT_SIZE))
    # The view head must recognize a blurred mouth, so that the rejection names the right cause.
    if rng.random() < 0.03:
        pixels = cv2.GaussianBlur(pixels, (0, 0), rng.uniform(1.5, 6))
    boxes = transform_boxes(photo.tooth_boxes, affine) / STRIDE
    return DetectorSample(
        jitter_photometry(pixels, rng, strength=1, dim_share=0.2),
        np.array(VIEW_MASKS[photo.view], bool),
        np.array(len(boxes) > 0),
        *render_targets(np.column_stack([boxes, photo.tooth_types, infer_jaws(photo)])),
    )


def sample_no_mouth(picture: Array, rng: Generator) -> DetectorSample[Array]:
    return DetectorSample(
        jitter_photometry(picture, rng, strength=1, dim_share=0.2),
        np.array(VIEW_MASKS["no_mouth"], bool),
        np.array(True),
        *render_targets(np.zeros((0, 6))),
    )
