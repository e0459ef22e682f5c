"""Detector losses. Each head is supervised only where a photo has its label."""

from collections.abc import Callable, Sequence

import torch
from numpy.random import Generator
from torch import Tensor
from torch.nn import functional
from torch.utils.data import default_collate
from torchvision.ops import distance_box_iou_loss

from .backgrounds import sample_picture
from .detector import Detector, DetectorOutput
from .detector_samples import (
    INPUT_SIZE,
    DetectorSample,
    compute_sampling_weights,
    sample_mouth,
    sample_no_mouth,
)
from .optimization import optimize_model
from .photos import UNLABELLED, Array, Photo

MOUTHS_PER_BATCH = 15


def compute_weighted_mean(values: Tensor, weights: Tensor) -> Tensor:
    return (values * weights).sum() / weights.sum().clamp(min=20)


def compute_focal_loss(logits: Tensor, batch: DetectorSample[Tensor]) -> Tensor:
    """The penalty-reduced focal loss of CenterNet (arXiv:1904.07850)."""
    is_center = batch.heatmap > 0.85
    scores = logits.sigmoid()
    center_losses = -functional.logsigmoid(logits) * (1 - scores).square()
    other_losses = -functional.logsigmoid(-logits) * (scores * (1 - batch.heatmap) ** 2).square()
    photo_losses = torch.where(is_center, center_losses, other_losses).sum((1, 2))
    return photo_losses[batch.has_tooth_labels].sum() / is_center.sum().clamp(min=1)


def compute_losses(output: DetectorOutput, batch: DetectorSample[Tensor]) -> dict[str, Tensor]:
    cells = batch.cell_weights.nonzero(as_tuple=True)
    weights, targets = batch.cell_weights[cells], batch.tooth_targets[cells]
    boxes, types, jaws = targets[:, :4], targets[:, 4].long(), targets[:, 5]
    type_losses = functional.cross_entropy(
        output.type_logits[cells], types.clamp(min=0), reduction="none", label_smoothing=0.02
    )
    jaw_losses = functional.binary_cross_entropy_with_logits(
        output.jaw_logits[cells], jaws.clamp(min=0), reduction="none"
    )
    allowed_views = output.view_logits.log_softmax(1).masked_fill(~batch.view_mask, -torch.inf)
    return {
        "heatmap": compute_focal_loss(output.heatmap_logits, batch),
        "box": 2
        * compute_weighted_mean(distance_box_iou_loss(output.boxes[cells], boxes), weights),
        "type": 0.5 * compute_weighted_mean(type_losses, weights * (types != UNLABELLED)),
        "jaw": 0.3 * compute_weighted_mean(jaw_losses, weights * (jaws != UNLABELLED)),
        "view": -0.3 * allowed_views.logsumexp(1).mean(),
    }


def train_detector(
    detector: Detector,
    photos: list[Photo],
    dataset_shares: dict[str, float],
    step_count: int,
    learning_rate: float,
    rng: Generator,
    negative_samplers: Sequence[Callable[[Generator, Array], Array]] = (sample_picture,),
) -> None:
    """Each batch holds MOUTHS_PER_BATCH mouths and one picture from each of negative_samplers."""
    sampling_weights = compute_sampling_weights(photos, dataset_shares)

    def compute_batch_losses() -> dict[str, Tensor]:
        indices = rng.choice(len(photos), MOUTHS_PER_BATCH, p=sampling_weights)
        samples = [sample_mouth(photos[index], rng) for index in indices]
        samples += [sample_no_mouth(sample(rng, INPUT_SIZE), rng) for sample in negative_samplers]
        batch = default_collate(samples)
        return compute_losses(detector(batch.pixels), batch)

    optimize_model(detector, compute_batch_losses, step_count, learning_rate)
