"""The training recipe, from the train split of the photos to the two ONNX files."""

import logging
from collections.abc import Callable
from concurrent.futures import ProcessPoolExecutor
from functools import partial
from pathlib import Path
from typing import TypeVar

import cv2
import numpy as np
import torch
from numpy.random import Generator
from torch import nn

from .backgrounds import remove_teeth, sample_pattern, sample_picture, sample_toothless_mouth
from .classifier import Classifier, train_classifier
from .classifier_samples import Tooth, list_teeth
from .detector import Detector
from .detector_training import train_detector
from .export import export_models
from .photos import DATASETS, Photo, load_photos
from .pseudo_labels import add_pseudo_labels, redetect_sound_teeth

SEED = 0
# The share of each dataset in a batch, in the order of DATASETS.
TEACHER_SHARES = dict(zip(DATASETS, (0.08, 0.34, 0.34, 0.24), strict=True))
DETECTOR_SHARES = dict(zip(DATASETS, (0.26, 0.3, 0.24, 0.2), strict=True))

ModelT = TypeVar("ModelT", bound=nn.Module)
Stage = Callable[[Path, Path, Generator], nn.Module]


def get_checkpoint_path(stage: Stage, checkpoint_directory: Path) -> Path:
    return checkpoint_directory / f"{stage.__name__.removeprefix('fit_')}.pt"


def load_weights(model: ModelT, stage: Stage, checkpoint_directory: Path) -> ModelT:
    model.load_state_dict(torch.load(get_checkpoint_path(stage, checkpoint_directory)))
    model.eval()
    return model


def fit_teacher(photo_directory: Path, _checkpoint_directory: Path, rng: Generator) -> Detector:
    """Trains a first detector on the published labels alone."""
    teacher = Detector()
    photos = load_photos(photo_directory, DATASETS, "train")
    train_detector(teacher, photos, TEACHER_SHARES, step_count=2800, learning_rate=4e-3, rng=rng)
    return teacher


def load_pseudo_labelled_photos(photo_directory: Path, checkpoint_directory: Path) -> list[Photo]:
    teacher = load_weights(Detector(), fit_teacher, checkpoint_directory)
    photos = load_photos(photo_directory, DATASETS, "train")
    return [add_pseudo_labels(teacher, photo) for photo in photos]


def fit_detector(photo_directory: Path, checkpoint_directory: Path, rng: Generator) -> Detector:
    """Continues from the teacher, with its pseudo-labels added."""
    detector = load_weights(Detector(), fit_teacher, checkpoint_directory)
    photos = load_pseudo_labelled_photos(photo_directory, checkpoint_directory)
    train_detector(
        detector, photos, DETECTOR_SHARES, step_count=5000, learning_rate=2.5e-3, rng=rng
    )
    return detector


def fit_refined_detector(
    photo_directory: Path, checkpoint_directory: Path, rng: Generator
) -> Detector:
    """Adds hard negatives: repeating patterns, and mouths with no tooth in view."""
    detector = load_weights(Detector(), fit_detector, checkpoint_directory)
    photos = load_pseudo_labelled_photos(photo_directory, checkpoint_directory)
    samplers = (
        sample_picture,
        sample_pattern,
        partial(sample_toothless_mouth, remove_teeth(photos)),
    )
    train_detector(
        detector,
        photos,
        DETECTOR_SHARES,
        step_count=1500,
        learning_rate=8e-4,
        rng=rng,
        negative_samplers=samplers,
    )
    return detector


def load_teeth(photo_directory: Path, checkpoint_directory: Path) -> list[Tooth]:
    """Returns dentalai's outlined teeth and the teacher's detections in zenodo_caries."""
    teacher = load_weights(Detector(), fit_teacher, checkpoint_directory)
    unboxed_photos = load_photos(photo_directory, ("zenodo_caries",), "train")
    outlined_photos = load_photos(photo_directory, ("dentalai",), "train")
    return list_teeth(
        [add_pseudo_labels(teacher, photo) for photo in unboxed_photos]
        + [redetect_sound_teeth(teacher, photo) for photo in outlined_photos]
    )


def fit_classifier(photo_directory: Path, checkpoint_directory: Path, rng: Generator) -> Classifier:
    classifier = Classifier()
    teeth = load_teeth(photo_directory, checkpoint_directory)
    train_classifier(classifier, teeth, step_count=5000, learning_rate=4e-3, rng=rng)
    return classifier


def fit_refined_classifier(
    photo_directory: Path, checkpoint_directory: Path, rng: Generator
) -> Classifier:
    """Runs a second learning rate cycle. A child of rng avoids repeating earlier batches."""
    classifier = load_weights(Classifier(), fit_classifier, checkpoint_directory)
    teeth = load_teeth(photo_directory, checkpoint_directory)
    train_classifier(classifier, teeth, step_count=4000, learning_rate=2e-3, rng=rng.spawn(1)[0])
    return classifier


def fit_robust_classifier(
    photo_directory: Path, checkpoint_directory: Path, rng: Generator
) -> Classifier:
    """Degrades a third of each batch, so that marks are also found in distant or noisy photos."""
    classifier = load_weights(Classifier(), fit_refined_classifier, checkpoint_directory)
    teeth = load_teeth(photo_directory, checkpoint_directory)
    train_classifier(
        classifier, teeth, step_count=1400, learning_rate=6e-4, rng=rng, degraded_count=32
    )
    return classifier


def run_stage(
    stage: Stage, photo_directory: Path, checkpoint_directory: Path, thread_count: int
) -> None:
    """Seeds and runs stage, unless its checkpoint exists."""
    logging.basicConfig(level=logging.INFO, format=f"%(asctime)s {stage.__name__} %(message)s")
    checkpoint_path = get_checkpoint_path(stage, checkpoint_directory)
    if checkpoint_path.exists():
        logging.getLogger(__name__).info("reusing %s", checkpoint_path)
        return
    cv2.setNumThreads(0)
    cv2.setRNGSeed(SEED)
    torch.set_num_threads(thread_count)
    torch.set_flush_denormal(True)
    torch.manual_seed(SEED)
    model = stage(photo_directory, checkpoint_directory, np.random.default_rng(SEED))
    torch.save(model.state_dict(), checkpoint_path)


def train_models(photo_directory: Path, checkpoint_directory: Path, output_directory: Path) -> None:
    """Runs the phases in order. The stages of one phase share two cores."""
    directories = (photo_directory, checkpoint_directory)
    phases: list[list[Stage]] = [
        [fit_teacher],
        [fit_detector, fit_classifier],
        [fit_refined_detector, fit_refined_classifier],
        [fit_robust_classifier],
    ]
    for stages in phases:
        with ProcessPoolExecutor(len(stages), max_tasks_per_child=1) as executor:
            thread_count = 2 // len(stages)
            futures = [
                executor.submit(run_stage, stage, *directories, thread_count) for stage in stages
            ]
            for future in futures:
                future.result()
    detector = load_weights(Detector(), fit_refined_detector, checkpoint_directory)
    classifier = load_weights(Classifier(), fit_robust_classifier, checkpoint_directory)
    export_models(detector, classifier, output_directory)
