"""Completes the labels with a first detector: missing tooth boxes, tooth types and jaws."""

from dataclasses import replace

import cv2
import numpy as np
import torch
from torchvision.ops import nms

from .augmentation import build_affine, transform_boxes, transform_points, warp_image
from .detector import Detector, DetectorOutput
from .detector_samples import GRID_HEIGHT, GRID_WIDTH, INPUT_SIZE, STRIDE, locate_mouth
from .photos import (
    TOOTH_TYPES,
    UNLABELLED,
    Array,
    Photo,
    compute_containment,
    get_centers,
    get_sizes,
)

MIN_TOOTH_SCORE = 0.33
MAX_OVERLAP = 0.35
MIN_VIEW_PROBABILITY = 0.97
# Neighboring centers further apart than this many tooth sizes have a gap between them.
MAX_NEIGHBOR_DISTANCE = 1.25


def run_teacher(teacher: Detector, photo: Photo) -> tuple[DetectorOutput, Array]:
    """Returns the output for the mouth region, and the affine from photo to detector input."""
    center, _, region_size = locate_mouth(photo)
    affine = build_affine(center, INPUT_SIZE / (1.08 * region_size), 0, INPUT_SIZE)
    with torch.no_grad():
        output = teacher(torch.from_numpy(warp_image(photo.pixels, affine, INPUT_SIZE))[None])
    return output, affine


def decode_tooth_boxes(output: DetectorOutput, affine: Array, label_boxes: Array) -> Array:
    """Returns the detected boxes, and each of label_boxes whose tooth the detector missed."""
    scores = output.heatmap_logits.sigmoid()
    boxes, scores = output.boxes[scores > MIN_TOOTH_SCORE], scores[scores > MIN_TOOTH_SCORE]
    input_boxes = boxes[nms(boxes, scores, MAX_OVERLAP)].numpy() * STRIDE
    tooth_boxes = transform_boxes(input_boxes, cv2.invertAffineTransform(affine))
    is_detected = compute_containment(label_boxes, get_centers(tooth_boxes)).any(axis=1)
    return np.vstack([tooth_boxes, label_boxes[~is_detected]])


def sort_along_arch(centers: Array) -> Array:
    """Returns indices by angle about the centroid, starting after the open end of the arch."""
    offsets = centers - centers.mean(axis=0)
    angles = np.arctan2(offsets[:, 1], offsets[:, 0])
    order = np.argsort(angles)
    angle_steps = np.diff(angles[order], append=angles.min() + 2 * np.pi)
    return np.roll(order, -1 - angle_steps.argmax())


def count_tooth_types(boxes: Array, probabilities: Array) -> Array:
    """Counts outward from the most likely midline, up to the first gap or implausible type."""
    types = np.full(len(boxes), UNLABELLED)
    if len(boxes) < 6:
        return types
    indices = np.arange(len(boxes))
    candidates = np.abs(indices - indices[:, None] + 0.5).astype(int).clip(max=len(TOOTH_TYPES) - 1)
    likelihoods = probabilities[indices, candidates]
    midline = int(likelihoods.mean(axis=1).argmax())
    if likelihoods[midline].mean() < 0.55:
        return types
    centers, sizes = get_centers(boxes), get_sizes(boxes)
    for side in (indices[midline:], indices[:midline][::-1]):
        for previous, index in zip([midline, *side], side, strict=False):
            offset = (centers[index] - centers[previous]) / sizes[[index, previous]].mean(axis=0)
            if np.linalg.norm(offset) > MAX_NEIGHBOR_DISTANCE or likelihoods[midline, index] < 0.03:
                break
            types[index] = candidates[midline, index]
    return types


def infer_occlusal_view(centers: Array, output: DetectorOutput, photo: Photo) -> str:
    """Names the jaw where the teacher is confident, or where an upright photo's arch is a U."""
    rows = centers[sort_along_arch(centers), 1]
    if photo.dataset == "dentalai" and np.median(rows) > max(rows[0], rows[-1]):
        return "occlusal_lower"
    _, upper_probability, lower_probability, _ = output.view_logits[0].softmax(0).tolist()
    if max(upper_probability, lower_probability) < MIN_VIEW_PROBABILITY:
        return "occlusal"
    return "occlusal_upper" if upper_probability > lower_probability else "occlusal_lower"


def add_pseudo_labels(teacher: Detector, photo: Photo) -> Photo:
    if photo.dataset == "tooth_types" or photo.view == "partial":
        return photo
    output, affine = run_teacher(teacher, photo)
    boxes = photo.tooth_boxes
    if photo.dataset == "zenodo_caries":
        boxes = decode_tooth_boxes(output, affine, photo.decay_boxes)
    if len(boxes) == 0:
        return photo
    centers = transform_points(get_centers(boxes), affine) / STRIDE
    columns, rows = centers.astype(int).clip(0, [GRID_WIDTH - 1, GRID_HEIGHT - 1]).T
    probabilities = output.type_logits[0, rows, columns].softmax(1).numpy()
    if photo.is_occlusal:
        arches = [sort_along_arch(centers)]
    else:
        order = np.argsort(centers[:, 0])
        is_upper = output.jaw_logits[0, rows, columns].numpy()[order] > 0
        arches = [order[is_upper], order[~is_upper]]
    types = np.full(len(boxes), UNLABELLED)
    for arch in arches:
        types[arch] = count_tooth_types(boxes[arch], probabilities[arch])
    view = infer_occlusal_view(centers, output, photo) if photo.view == "occlusal" else photo.view
    return replace(photo, view=view, tooth_boxes=boxes, tooth_types=types)


def redetect_sound_teeth(teacher: Detector, photo: Photo) -> Photo:
    """In a photo without lesions, every detection is a negative, slivers and errors included."""
    if photo.caries_polygons or photo.cavity_polygons:
        return photo
    boxes = decode_tooth_boxes(*run_teacher(teacher, photo), photo.tooth_boxes)
    types = np.full(len(boxes), UNLABELLED)
    return replace(photo, tooth_boxes=boxes, tooth_types=types, tooth_polygons=[])
