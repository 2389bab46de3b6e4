package guide

import (
	"fmt"

	"github.com/google/uuid"

	"rambla/internal/api"
	"rambla/internal/apierror"
	"rambla/internal/contact"
	"rambla/internal/database"
)

// buildGuide returns the guide that input describes, with defaults for its absent fields.
func buildGuide(input api.GuideInput, defaultLanguage api.Language) (api.Guide, error) {
	defaults := api.Guide{
		Language: defaultLanguage, Phase: api.GuidePhaseNone, Audience: api.GuideAudienceEveryone,
		RelatedQuestionIds: []uuid.UUID{}, Status: api.GuideStatusPublished,
	}
	return applyPatch(defaults, api.GuidePatch{
		Topic: &input.Topic, Title: &input.Title, Summary: input.Summary, Language: input.Language,
		Translation: input.Translation, Steps: &input.Steps, Phase: input.Phase, Audience: input.Audience,
		RelatedQuestionIds: input.RelatedQuestionIds, Status: input.Status,
	})
}

// applyPatch returns guide with the fields that patch specifies, or a 400.
func applyPatch(guide api.Guide, patch api.GuidePatch) (api.Guide, error) {
	database.MergeValue(&guide.Topic, patch.Topic)
	database.MergeValue(&guide.Title, patch.Title)
	database.MergeValue(&guide.Summary, patch.Summary)
	database.MergeValue(&guide.Language, patch.Language)
	database.MergeValue(&guide.Phase, patch.Phase)
	database.MergeValue(&guide.Audience, patch.Audience)
	database.MergeValue(&guide.RelatedQuestionIds, patch.RelatedQuestionIds)
	database.MergeNullable(&guide.Translation, patch.Translation)
	if patch.Status != nil {
		guide.Status = api.GuideStatus(*patch.Status)
	}
	if patch.Steps != nil {
		var err error
		if guide.Steps, err = buildSteps(*patch.Steps, guide.Steps); err != nil {
			return api.Guide{}, err
		}
	}
	return guide, validateTranslation(guide)
}

// buildSteps keeps the ID of each step that the guide already has, since progress refers to it.
// Any other ID is replaced, so no two steps ever share one.
func buildSteps(inputs []api.GuideStepInput, currentSteps []api.GuideStep) ([]api.GuideStep, error) {
	unusedIDs := map[uuid.UUID]bool{}
	for _, step := range currentSteps {
		unusedIDs[step.ID] = true
	}
	steps := make([]api.GuideStep, len(inputs))
	for index, input := range inputs {
		website, err := contact.NormalizeWebsite(fmt.Sprintf("steps.%d.website", index), database.ToPointer(input.Website))
		if err != nil {
			return nil, err
		}
		id := uuid.New()
		if input.ID != nil && unusedIDs[*input.ID] {
			id = *input.ID
			delete(unusedIDs, id)
		}
		steps[index] = api.GuideStep{
			ID: id, Title: input.Title, Body: input.Body, Agency: input.Agency, Website: website,
			Translation: database.ToPointer(input.Translation),
			Audience:    getOrDefault(input.Audience, api.GuideAudienceEveryone),
		}
	}
	return steps, nil
}

// validateTranslation refuses a partial translation, which would show a reader two languages at once.
func validateTranslation(guide api.Guide) error {
	isGuideTranslated := guide.Translation != nil
	for index, step := range guide.Steps {
		isStepTranslated := step.Translation != nil
		if isGuideTranslated && !isStepTranslated {
			return apierror.NewInvalidField(fmt.Sprintf("steps.%d.translation", index), "required", "is required when the guide has a translation")
		}
		if isStepTranslated && !isGuideTranslated {
			return apierror.NewInvalidField("translation", "required", "is required when steps.%d has a translation", index)
		}
	}
	return nil
}

func getOrDefault[T any](value *T, defaultValue T) T {
	if value == nil {
		return defaultValue
	}
	return *value
}
