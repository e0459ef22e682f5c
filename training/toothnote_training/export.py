"""Wraps each network with its pre- and post-processing, and writes it as one ONNX file."""

from pathlib import Path

import torch
from onnxscript.optimizer import fold_constants, remove_unused_nodes
from torch import Tensor, nn
from torch.nn import functional

from .classifier import Classifier
from .classifier_samples import CROP_SCALE, CROP_SIZE, TOOTH_LUMINANCE
from .detector import Detector
from .detector_samples import GRID_HEIGHT, GRID_WIDTH, INPUT_SIZE

CANDIDATE_COUNT = 64


class DetectorGraph(nn.Module):
    """Returns the best heatmap peaks in descending score order, with box corners in 0..1."""

    def __init__(self, detector: Detector) -> None:
        super().__init__()
        self.detector = detector

    def forward(self, pixels: Tensor) -> tuple[Tensor, ...]:
        output = self.detector(pixels[None])
        heatmap = output.heatmap_logits.sigmoid()[None]
        peaks = heatmap * (heatmap == functional.max_pool2d(heatmap, 3, stride=1, padding=1))
        scores, cells = peaks.flatten().topk(CANDIDATE_COUNT)
        return (
            scores,
            output.boxes.flatten(0, 2)[cells] / torch.tensor([GRID_WIDTH, GRID_HEIGHT] * 2),
            output.type_logits.flatten(0, 2)[cells].softmax(1),
            output.jaw_logits.flatten()[cells].sigmoid(),
            output.view_logits[0].softmax(0),
        )


class ClassifierGraph(nn.Module):
    """Crops, white-balances and scores all the teeth of one photo, given box corners in 0..1."""

    def __init__(self, classifier: Classifier) -> None:
        super().__init__()
        self.classifier = classifier

    def forward(self, pixels: Tensor, boxes: Tensor) -> tuple[Tensor, ...]:
        steps = ((torch.arange(CROP_SIZE) + 0.5) / CROP_SIZE - 0.5) * CROP_SCALE
        unit_grid = torch.stack(torch.meshgrid(steps, steps, indexing="xy"), dim=2)
        starts, ends = boxes[:, None, None, :2], boxes[:, None, None, 2:]
        grid = (starts + ends - 1 + 2 * unit_grid * (ends - starts)).reshape(1, -1, CROP_SIZE, 2)
        image = pixels.permute(2, 0, 1).float()[None]
        samples = functional.grid_sample(image, grid, padding_mode="border", align_corners=False)
        crops = samples.reshape(3, -1, CROP_SIZE, CROP_SIZE)
        margin = CROP_SIZE // 4
        tooth_color = crops[..., margin:-margin, margin:-margin].mean((1, 2, 3), keepdim=True)
        crops = (crops * (TOOTH_LUMINANCE / (tooth_color + 1))).clamp(max=255)
        probabilities = self.classifier(crops.permute(1, 2, 3, 0))[0].sigmoid()
        return tuple(probabilities.unbind(1))


def export_graph(
    graph: nn.Module,
    inputs: tuple[Tensor, ...],
    output_names: list[str],
    path: Path,
    dynamic_shapes: tuple[dict[int, str], ...] | None = None,
) -> None:
    # The full optimizer of onnxscript 0.5 gives two convolutions that share an input the same
    # bias when it folds batch normalization. ONNX Runtime does that folding at load time.
    program = torch.onnx.export(
        graph.eval(),
        inputs,
        output_names=output_names,
        dynamic_shapes=dynamic_shapes,
        optimize=False,
    )
    assert program is not None
    fold_constants(program.model)
    remove_unused_nodes(program.model)
    # Node metadata holds stack traces with absolute paths.
    for node in program.model.graph:
        node.metadata_props.clear()
    program.save(path, external_data=False)


def export_models(detector: Detector, classifier: Classifier, output_directory: Path) -> None:
    width, height = INPUT_SIZE
    pixels = torch.zeros(height, width, 3, dtype=torch.uint8)
    export_graph(
        DetectorGraph(detector),
        (pixels,),
        ["scores", "boxes", "types", "jaws", "views"],
        output_directory / "toothDetector.onnx",
    )
    export_graph(
        ClassifierGraph(classifier),
        (pixels, torch.zeros(14, 4)),
        ["decay", "lesion", "cavity"],
        output_directory / "markClassifier.onnx",
        dynamic_shapes=({0: "height", 1: "width"}, {0: "tooth_count"}),
    )
