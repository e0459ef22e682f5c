"""Augmented tooth crops with their mark and cavity labels."""

from typing import Generic, NamedTuple

import cv2
import numpy as np
from numpy.random import Generator

from .augmentation import build_affine, degrade_crop, jitter_photometry, transform_boxes, warp_image
from .photos import UNLABELLED, Array, ArrayT, Photo, compute_containment, get_centers, get_sizes

CROP_SIZE = 64
MASK_SIZE = CROP_SIZE // 8
# A crop spans this multiple of the tooth box.
CROP_SCALE = 1.2
# Crops are white-balanced so that the photo's mean tooth color has this value in each channel.
TOOTH_LUMINANCE = 170
# Sampling weight of a zenodo_caries tooth without decay, by type. Front teeth are easy negatives.
SOUND_TOOTH_WEIGHTS = {0: 0.08, 1: 0.08, 2: 0.1, 3: 0.35, 4: 0.6, 5: 1.8, 6: 1.8, UNLABELLED: 0.5}


class Tooth(NamedTuple):
    pixels: Array
    # Channels: any lesion, cavity. None where the dataset has no lesion outlines.
    lesion_mask: Array | None
    channel_gains: Array
    box: Array
    # Decay (zenodo_caries), any lesion and cavity (dentalai): each 0, 1 or UNLABELLED.
    labels: tuple[int, int, int]
    sampling_weight: float


class ClassifierSample(NamedTuple, Generic[ArrayT]):
    pixels: ArrayT
    labels: ArrayT
    lesion_mask: ArrayT


def compute_channel_gains(photo: Photo) -> Array:
    """Averages the central half of each tooth's crop, as the exported model does."""
    size = np.array([16, 16])
    centers, sizes = get_centers(photo.tooth_boxes), get_sizes(photo.tooth_boxes).clip(min=1)
    patches = [
        warp_image(photo.pixels, build_affine(center, scale, 0, size), size)
        for center, scale in zip(centers, 2 * size / (sizes * CROP_SCALE), strict=True)
    ]
    return np.asarray(TOOTH_LUMINANCE / (np.mean(patches, axis=(0, 1, 2)) + 1))


def rasterize_polygon(polygon: Array, photo: Photo) -> Array:
    mask = np.zeros(photo.pixels.shape[:2], np.uint8)
    cv2.fillPoly(mask, [polygon.round().astype(np.int32)], [1])
    return mask.view(bool)


def list_outlined_teeth(photo: Photo) -> list[Tooth]:
    """A lesion belongs to each tooth that holds 30% of it, or that it covers by 10%."""
    tooth_masks = [rasterize_polygon(polygon, photo) for polygon in photo.tooth_polygons]
    labels = np.zeros((len(photo.tooth_boxes), 2), int)
    lesion_mask = np.zeros((*photo.pixels.shape[:2], 2), np.uint8)
    for channel_count, polygons in ((1, photo.caries_polygons), (2, photo.cavity_polygons)):
        for polygon in polygons:
            lesion = rasterize_polygon(polygon, photo)
            lesion_mask[lesion, :channel_count] = 255
            for index, tooth in enumerate(tooth_masks):
                min_overlap = min(0.3 * np.count_nonzero(lesion), 0.1 * np.count_nonzero(tooth))
                if np.count_nonzero(tooth & lesion) > min_overlap:
                    labels[index, :channel_count] = 1
    gains = compute_channel_gains(photo)
    weights = 0.4 + labels.sum(axis=1) * (0.4 if photo.view == "partial" else 1.3)
    return [
        Tooth(photo.pixels, lesion_mask, gains, box, (UNLABELLED, lesion, cavity), weight)
        for box, (lesion, cavity), weight in zip(photo.tooth_boxes, labels, weights, strict=True)
    ]


def list_boxed_teeth(photo: Photo) -> list[Tooth]:
    """A decay box labels the tooth nearest its center. Other teeth inside it are left out."""
    gains = compute_channel_gains(photo)
    centers = get_centers(photo.tooth_boxes)
    distances = np.linalg.norm(get_centers(photo.decay_boxes)[:, None] - centers, axis=2)
    is_sound = ~compute_containment(photo.decay_boxes, centers).any(axis=0)
    decayed_teeth = [
        Tooth(photo.pixels, None, gains, box, (1, UNLABELLED, UNLABELLED), 1)
        for box in photo.tooth_boxes[distances.argmin(axis=1)]
    ]
    sound_teeth = [
        Tooth(photo.pixels, None, gains, box, (0, UNLABELLED, 0), SOUND_TOOTH_WEIGHTS[tooth_type])
        for box, tooth_type in zip(
            photo.tooth_boxes[is_sound], photo.tooth_types[is_sound], strict=True
        )
    ]
    return decayed_teeth + sound_teeth


def list_teeth(photos: list[Photo]) -> list[Tooth]:
    teeth = []
    for photo in photos:
        # Occlusal zenodo_caries photos without a box often show decay that nobody labelled.
        is_unannotated = photo.is_occlusal and len(photo.decay_boxes) == 0
        if photo.dataset == "dentalai":
            teeth += list_outlined_teeth(photo)
        elif len(photo.tooth_boxes) > 0 and not is_unannotated:
            teeth += list_boxed_teeth(photo)
    return [tooth for tooth in teeth if get_sizes(tooth.box[None]).min() >= 6]


def sample_crop(tooth: Tooth, rng: Generator, is_degraded: bool) -> ClassifierSample[Array]:
    size = np.array([CROP_SIZE, CROP_SIZE])
    degrees = rng.uniform(0, 360) if rng.random() < 0.15 else rng.normal(0, 12)
    rotated_box = transform_boxes(tooth.box[None], build_affine(size, np.ones(2), degrees, size))
    extent = get_sizes(rotated_box)[0] * CROP_SCALE * np.exp(rng.normal(0, 0.08, 2))
    center = get_centers(tooth.box[None])[0] + extent * rng.normal(0, 0.03, 2)
    affine = build_affine(center, size / extent * rng.choice([-1, 1], 2), degrees, size)
    pixels = cv2.transform(warp_image(tooth.pixels, affine, size), np.diag(tooth.channel_gains))
    if is_degraded:
        pixels = degrade_crop(pixels, rng)
    mask: Array = np.full((MASK_SIZE, MASK_SIZE, 2), UNLABELLED)
    if tooth.lesion_mask is not None:
        mask = warp_image(tooth.lesion_mask, affine, size)
        mask = cv2.resize(mask, (MASK_SIZE, MASK_SIZE), interpolation=cv2.INTER_AREA)
        # A cell that is one third lesion counts as wholly lesion, so thin marks are kept.
        mask = (mask / 85).clip(max=1)
    return ClassifierSample(
        jitter_photometry(pixels, rng, strength=0.7, dim_share=0).astype(np.float32),
        np.array(tooth.labels, np.float32),
        mask.astype(np.float32),
    )
