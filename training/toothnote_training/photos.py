"""Loads the four COCO photo sets into one in-memory representation."""

import gzip
import json
from collections import defaultdict
from dataclasses import dataclass
from pathlib import Path
from typing import Any, TypeVar

import cv2
import numpy as np
from numpy.typing import NDArray

Array = NDArray[Any]
# A NumPy array in one sample, and a torch tensor in a collated batch.
ArrayT = TypeVar("ArrayT")

DATASETS = ("zenodo_caries", "dentalai", "dentalmate_teeth", "tooth_types")
# The index is the second FDI digit minus one.
TOOTH_TYPES = (
    "Central Incisor",
    "Lateral Incisor",
    "Canine",
    "1st Premolar",
    "2nd Premolar",
    "1st Molar",
    "2nd Molar",
)
UNLABELLED = -1


@dataclass(frozen=True)
class Photo:
    """An RGB photo with its labels. Boxes are rows of (left, top, right, bottom) in pixels."""

    dataset: str
    view: str
    pixels: Array
    tooth_boxes: Array
    tooth_types: Array
    tooth_polygons: list[Array]
    decay_boxes: Array
    caries_polygons: list[Array]
    cavity_polygons: list[Array]

    @property
    def is_occlusal(self) -> bool:
        return self.view.startswith("occlusal")


def load_photos(photo_directory: Path, datasets: tuple[str, ...], split: str) -> list[Photo]:
    photos = []
    for dataset in datasets:
        with gzip.open(photo_directory / dataset / "annotations.json.gz") as file:
            coco = json.load(file)
        names = {category["id"]: category["name"] for category in coco["categories"]}
        labels = defaultdict(list)
        for label in coco["annotations"]:
            labels[label["image_id"]].append({**label, "name": names[label["category_id"]]})
        for image in coco["images"]:
            if image["split"] == split:
                pixels = read_image(photo_directory / dataset / image["file_name"])
                photos.append(build_photo(dataset, image["view"], pixels, labels[image["id"]]))
    return photos


def read_image(path: Path) -> Array:
    pixels = cv2.imread(str(path), cv2.IMREAD_COLOR_RGB)
    if pixels is None:
        raise ValueError(f"path must be a readable image, received {path}")
    return np.asarray(pixels)


def build_photo(dataset: str, view: str, pixels: Array, labels: list[dict[str, Any]]) -> Photo:
    teeth = [label for label in labels if label["name"] in ("Tooth", "tooth", *TOOTH_TYPES)]
    type_indices = {name: index for index, name in enumerate(TOOTH_TYPES)}
    return Photo(
        dataset=dataset,
        view=view,
        pixels=pixels,
        tooth_boxes=extract_boxes(teeth),
        tooth_types=np.array([type_indices.get(tooth["name"], UNLABELLED) for tooth in teeth], int),
        tooth_polygons=extract_polygons(labels, "Tooth"),
        decay_boxes=extract_boxes([label for label in labels if label["name"] in ("D", "d")]),
        caries_polygons=extract_polygons(labels, "Caries"),
        cavity_polygons=extract_polygons(labels, "Cavity"),
    )


def extract_boxes(labels: list[dict[str, Any]]) -> Array:
    boxes = np.array([label["bbox"] for label in labels], np.float32).reshape(-1, 4)
    boxes[:, 2:] += boxes[:, :2]
    return boxes


def extract_polygons(labels: list[dict[str, Any]], name: str) -> list[Array]:
    return [
        np.array(label["segmentation"][0], np.float32).reshape(-1, 2)
        for label in labels
        if label["name"] == name
    ]


def get_centers(boxes: Array) -> Array:
    return np.asarray((boxes[:, :2] + boxes[:, 2:]) / 2)


def get_sizes(boxes: Array) -> Array:
    return np.asarray(boxes[:, 2:] - boxes[:, :2])


def compute_containment(boxes: Array, points: Array) -> Array:
    """Returns a (box, point) matrix that is true where the box contains the point."""
    return np.asarray(((boxes[:, None, :2] <= points) & (points <= boxes[:, None, 2:])).all(axis=2))
