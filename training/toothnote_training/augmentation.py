"""Geometric and photometric augmentation shared by both models."""

import cv2
import numpy as np
from numpy.random import Generator

from .photos import Array, get_centers, get_sizes


def build_affine(center: Array, scale: Array, degrees: float, output_size: Array) -> Array:
    """Returns the 2x3 matrix that rotates about center, scales, and centers it in output_size."""
    cosine, sine = np.cos(np.radians(degrees)), np.sin(np.radians(degrees))
    linear = np.diag(scale) @ np.array([[cosine, -sine], [sine, cosine]])
    return np.column_stack([linear, output_size / 2 - linear @ center])


def transform_points(points: Array, affine: Array) -> Array:
    return np.asarray(points @ affine[:, :2].T + affine[:, 2])


def transform_boxes(boxes: Array, affine: Array) -> Array:
    """Bounds each box's inscribed ellipse, so that rotation does not inflate the box."""
    centers = transform_points(get_centers(boxes), affine)
    half_sizes = np.sqrt(get_sizes(boxes) ** 2 @ (affine[:, :2] ** 2).T) / 2
    return np.hstack([centers - half_sizes, centers + half_sizes])


def warp_image(pixels: Array, affine: Array, size: Array, background: Array | None = None) -> Array:
    """Warps pixels over background, or replicates the border when background is None."""
    matrix = affine.copy()
    # OpenCV addresses pixel centers; affine addresses pixel corners.
    matrix[:, 2] += matrix[:, :2].sum(axis=1) / 2 - 0.5
    while abs(np.linalg.det(matrix[:, :2])) < 0.16:
        pixels = cv2.pyrDown(pixels)
        matrix[:, :2] *= 2
    border_mode = cv2.BORDER_REPLICATE if background is None else cv2.BORDER_TRANSPARENT
    warped = cv2.warpAffine(pixels, matrix, size.tolist(), background, borderMode=border_mode)
    return np.asarray(warped)


def jitter_photometry(pixels: Array, rng: Generator, strength: float, dim_share: float) -> Array:
    """Varies gamma, saturation, white balance, exposure, focus and sensor noise."""
    gamma = np.exp(rng.uniform(-0.4, 0.4) * strength)
    pixels = cv2.LUT(pixels, (np.linspace(0, 1, 256) ** gamma * 255).astype(np.uint8))
    saturation = 0 if rng.random() < 0.03 else np.exp(rng.uniform(-0.5, 0.4) * strength)
    mixing = saturation * np.eye(3) + (1 - saturation) * np.array([0.299, 0.587, 0.114])
    gains = np.exp(rng.normal(0, 0.06 * strength, 3) + rng.uniform(-0.2, 0.1))
    if rng.random() < dim_share:
        gains *= rng.uniform(0.35, 0.8) * np.array([1, 0.85, 0.65])
    pixels = cv2.transform(pixels, np.diag(gains) @ mixing)
    if rng.random() < 0.15:
        pixels = cv2.GaussianBlur(pixels, (0, 0), rng.uniform(0.4, 1.1))
    if rng.random() < 0.2:
        noise = np.empty(pixels.shape, np.int16)
        cv2.randn(noise, np.zeros(3), np.full(3, rng.uniform(1, 6) * strength))
        pixels = cv2.add(pixels, noise, dtype=cv2.CV_8U)
    return pixels


def degrade_crop(pixels: Array, rng: Generator) -> Array:
    """Simulates a distant mouth (lost resolution) or dim light (noise), then JPEG compression."""
    size = pixels.shape[1::-1]
    if rng.random() < 0.55:
        scale = rng.uniform(0.35, 0.75)
        pixels = cv2.resize(pixels, None, fx=scale, fy=scale, interpolation=cv2.INTER_AREA)
    else:
        noise = rng.standard_normal(pixels.shape, np.float32) * rng.uniform(4, 14)
        pixels = (pixels + noise).clip(0, 255).astype(np.uint8)
    _, jpeg = cv2.imencode(".jpg", pixels, [cv2.IMWRITE_JPEG_QUALITY, int(rng.integers(70, 96))])
    decoded = np.asarray(cv2.imdecode(jpeg, cv2.IMREAD_COLOR))
    return np.asarray(cv2.resize(decoded, size))
